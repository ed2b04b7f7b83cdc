import libraries from '../../../../assets/licenses/libraries.json';
import { APACHE, BSD_3, CC_BY, CC_BY_SA, MIT, MPL, ODC_BY, OFL, SCOWL } from './licenses';
import { NATIVE_LIBRARIES } from './nativeLibraries';

function describeLibrary({ packageNames, license }) {
  const [firstName, ...otherNames] = packageNames;
  return {
    id: `package:${firstName}`,
    name: otherNames.length > 0 ? `${firstName} and ${otherNames.length} more` : firstName,
    license,
    notice: `Applies to ${packageNames.join(', ')}.`,
  };
}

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
        license: BSD_3,
        notice: 'Copyright (c) 2011 Google Inc. All rights reserved.',
      },
    ],
  },
  {
    title: 'Word lists',
    works: [
      {
        id: 'faker',
        name: 'Faker',
        license: MIT,
        notice:
          'Faker - Copyright (c) 2022-2025\nfaker.js - Copyright (c) 2011-2020 Marak Squires\nCopyright (c) 2007-2010 Benjamin Curtis\nCopyright 2004-2005 by Jason Kohles\nDeckle’s lists of names and places are derived from Faker’s locale data.',
      },
      {
        id: 'scowl',
        name: 'SCOWL',
        license: SCOWL,
        notice:
          'Copyright 2000-2016 by Kevin Atkinson\nDeckle’s list of English words is a modified selection from SCOWL.',
      },
      {
        id: 'geonames',
        name: 'GeoNames',
        license: CC_BY,
        notice: 'Deckle’s dictionary has a selection of the town names of GeoNames (geonames.org).',
      },
      {
        id: 'open-subtitles',
        name: 'OpenSubtitles',
        license: ODC_BY,
        notice:
          'Deckle’s dictionary has the frequent words of OpenSubtitles, provided by OPUS (opus.nlpl.eu) and counted by zxcvbn-ts.',
      },
      {
        id: 'word-frequencies',
        name: 'Wikipedia, Wiktionary and FrequencyWords',
        license: CC_BY_SA,
        notice:
          'Deckle’s dictionary has a selection of the frequent words of Wikipedia and Wiktionary, by their contributors, and of FrequencyWords, by Hermit Dave. That selection is shared under the same license.',
      },
      {
        id: 'zxcvbn-ts',
        name: 'zxcvbn-ts',
        license: MIT,
        notice:
          'Copyright (c) 2012-2016 Dan Wheeler and Dropbox, Inc.\nCopyright (c) 2021 @zxcvbn-ts\nDeckle’s dictionary has the names of its language packages.',
      },
      {
        id: 'orama-stemmers',
        name: 'Orama Stemmers',
        license: APACHE,
        notice: 'Copyright 2023 OramaSearch Inc.',
      },
      {
        id: 'libphonenumber',
        name: 'libphonenumber',
        license: APACHE,
        notice:
          'Copyright (C) 2009 The Libphonenumber Authors\nPhone numbering plans, as included in libphonenumber-js.',
      },
      {
        id: 'public-suffix-list',
        name: 'Public Suffix List',
        license: MPL,
        notice:
          'The endings of web addresses, as included in tldts. The source is at https://publicsuffix.org/list/.',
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
  { title: 'Native libraries', works: NATIVE_LIBRARIES },
  { title: 'Libraries', works: libraries.map(describeLibrary) },
];

export const findBundledWork = (id) =>
  BUNDLED_WORK_SECTIONS.flatMap(({ works }) => works).find((work) => work.id === id);
