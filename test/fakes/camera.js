import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { encodeFakeImage } from './images';
import { createSimulatedPermission } from '../../dev/simulatedPermission';

/** Each photo is the next one given to `queuePhoto`, or else a fake image of a card. */
export const createFakeCamera = ({ files, createTemporaryUri }) => {
  const queuedPhotos = [];

  const takePhoto = async () => {
    const uri = createTemporaryUri('jpg');
    await files.writeBytes(uri, queuedPhotos.shift() ?? encodeFakeImage());
    return uri;
  };

  const Preview = ({ ref, onReady, ...props }) => {
    const notifyReady = useEffectEvent(() => onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      notifyReady();
    }, []);
    return <View testID="camera-preview" {...props} />;
  };

  return {
    ...createSimulatedPermission(),
    minZoomFactor: 1,
    Preview,
    queuePhoto: (bytes) => queuedPhotos.push(bytes),
  };
};
