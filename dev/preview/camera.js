import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// Written by dev/sample/writeSampleCards.js.
const SAMPLE_PHOTO_URL = '/sample-photo.jpg';
const PHOTO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** A camera that always points at the sample photo. */
export const createPreviewCamera = ({ permission, writeTemporaryFile }) => {
  const takePhoto = async () => writeTemporaryFile(await (await fetch(SAMPLE_PHOTO_URL)).blob());

  const Preview = ({ ref, isTorchOn, onReady, onError, style }) => {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return (
      <View style={style}>
        <img
          alt=""
          src={SAMPLE_PHOTO_URL}
          style={{ ...PHOTO_STYLE, filter: isTorchOn ? 'brightness(1.25)' : 'none' }}
          onLoad={() => onReady?.()}
          onError={() => onError?.(new Error(`Cannot load ${SAMPLE_PHOTO_URL}`))}
        />
      </View>
    );
  };

  return { ...permission, minZoomFactor: 2, Preview };
};
