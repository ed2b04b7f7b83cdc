import { APACHE, BSD_2, BSD_3, MIT } from './licenses';

/** What the Gradle files and podspecs of the installed packages add to a native build. */
export const NATIVE_LIBRARIES = [
  {
    id: 'androidx',
    name: 'AndroidX and Material Components',
    license: APACHE,
    notice: 'Copyright The Android Open Source Project',
  },
  {
    id: 'android-utilities',
    name: 'Android image and file libraries',
    license: APACHE,
    notice:
      'Applies to AndroidSVG, Android Image Cropper, Apache Commons Codec, Apache Commons IO, APNG4Android and Glide Transformations.\nThis product includes software developed at The Apache Software Foundation (https://www.apache.org/).',
  },
  {
    id: 'fmt',
    name: 'fmt and fast_float',
    license: MIT,
    notice: 'Copyright (c) The fmt contributors\nCopyright (c) The fast_float contributors',
  },
  {
    id: 'folly',
    name: 'Folly, fbjni and SoLoader',
    license: APACHE,
    notice: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    id: 'glide',
    name: 'Glide',
    license: BSD_2,
    notice: 'Copyright Bump Technologies, Inc. and Google, Inc. All rights reserved.',
  },
  {
    id: 'glog',
    name: 'glog, double-conversion and libwebp',
    license: BSD_3,
    notice: 'Copyright (c) Google Inc. and the V8 project authors. All rights reserved.',
  },
  {
    id: 'hermes',
    name: 'Hermes, Yoga and Fresco',
    license: MIT,
    notice: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    id: 'kotlin',
    name: 'Kotlin and kotlinx',
    license: APACHE,
    notice: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors',
  },
  {
    id: 'libavif',
    name: 'libavif and dav1d',
    license: BSD_2,
    notice:
      'Copyright 2019 Joe Drago. All rights reserved.\nCopyright © 2019, VideoLAN and dav1d authors. All rights reserved.',
  },
  { id: 'okhttp', name: 'OkHttp and Okio', license: APACHE, notice: 'Copyright Square, Inc.' },
  {
    id: 'sdwebimage',
    name: 'SDWebImage and its coders',
    license: MIT,
    notice: 'Copyright (c) Olivier Poitrey and the SDWebImage contributors',
  },
];
