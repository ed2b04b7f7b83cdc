import texts from '../../../../assets/licenses/texts.json';

const APACHE = { name: 'Apache License 2.0', paragraphs: texts.apache };
const BSD = { name: 'BSD 3-Clause License', paragraphs: texts.bsd };
const MIT = { name: 'MIT License', paragraphs: texts.mit };
const OFL = { name: 'SIL Open Font License 1.1', paragraphs: texts.ofl };

export const BUNDLED_WORK_SECTIONS = [
  {
    title: 'Text recognition',
    works: [
      {
        id: 'pp-ocr',
        name: 'PP-OCRv4 models',
        license: APACHE,
        notice:
          'Copyright (c) 2016 PaddlePaddle Authors. All Rights Reserved.\nThe detection and recognition models of PaddleOCR, modified for Deckle.',
      },
      {
        id: 'onnx-runtime',
        name: 'ONNX Runtime',
        license: MIT,
        notice: 'Copyright (c) Microsoft Corporation',
      },
      {
        id: 'skia',
        name: 'Skia',
        license: BSD,
        notice: 'Copyright (c) 2011 Google Inc. All rights reserved.',
      },
    ],
  },
  {
    title: 'Fonts',
    works: [
      {
        id: 'cormorant-garamond',
        name: 'Cormorant Garamond',
        license: OFL,
        notice:
          'Copyright 2015 the Cormorant Project Authors (github.com/CatharsisFonts/Cormorant)',
      },
      {
        id: 'inter',
        name: 'Inter',
        license: OFL,
        notice: 'Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)',
      },
      {
        id: 'jetbrains-mono',
        name: 'JetBrains Mono',
        license: OFL,
        notice:
          'Copyright 2020 The JetBrains Mono Project Authors (https://github.com/JetBrains/JetBrainsMono)',
      },
      {
        id: 'source-serif-4',
        name: 'Source Serif 4',
        license: OFL,
        notice:
          'Copyright 2014 The Source Serif 4 Project Authors (https://github.com/adobe-fonts/source-serif)',
      },
    ],
  },
  {
    title: 'Icons',
    works: [
      {
        id: 'material-design-icons',
        name: 'Material Design Icons',
        license: APACHE,
        notice: 'By Pictogrammers and the Material Design Icons contributors.',
      },
    ],
  },
];

export const findBundledWork = (id) =>
  BUNDLED_WORK_SECTIONS.flatMap(({ works }) => works).find((work) => work.id === id);
