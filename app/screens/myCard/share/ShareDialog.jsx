import { useRef } from 'react';
import { PixelRatio, View } from 'react-native';

import AppText from '../../../components/AppText';
import DividedList from '../../../components/DividedList';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import Dialog from '../../../modals/Dialog';
import { getOwnCardLabel } from '../../../records/ownCards';
import BackFace from '../card/BackFace';
import { BACK_HEIGHT, CARD_WIDTH } from '../card/dimensions';
import FrontFace from '../card/FrontFace';
import { OversamplingContext } from '../card/Oversampled';
import ScaledFace from '../card/ScaledFace';

const MIN_IMAGE_WIDTH_PIXELS = 1400;
const THUMBNAIL_WIDTH = 64;
const CAPTURE_FAILED_MESSAGE =
  'Free up some space on your phone and try again. The image couldn’t be created.';

const ShareOption = ({ label, description, onPress, children }) => (
  <Touchable
    label={label}
    accessibilityHint={description}
    onPress={onPress}
    className="flex-row items-center gap-3.5 py-2.5"
  >
    <View className="h-14 w-[76px] items-center justify-center rounded-input bg-background">
      {children}
    </View>
    <View className="flex-1">
      <AppText weight="semibold">{label}</AppText>
      <AppText variant="subtitle" color="secondary">
        {description}
      </AppText>
    </View>
  </Touchable>
);

/** Answers {} for the contact file, { imageUri, nameSuffix } for a temporary PNG file, or null. */
const ShareDialog = ({ card, face, payload, onAnswer }) => {
  const { viewCapture } = useServices();
  const frontRef = useRef(null);
  const backRef = useRef(null);
  const hasCode = payload.status === 'ready';
  const imageWidth = Math.ceil(MIN_IMAGE_WIDTH_PIXELS / PixelRatio.get());
  const front = <FrontFace theme={face.theme} layout={face.frontLayout} />;

  async function captureFace(ref, nameSuffix) {
    const imageUri = await viewCapture.capturePng(ref.current).catch((cause) => {
      throw new Error(CAPTURE_FAILED_MESSAGE, { cause });
    });
    onAnswer({ imageUri, nameSuffix });
  }

  return (
    <>
      {/* A capture has the pixels of its view, so these copies are large and off the screen. */}
      <View className="absolute top-0" style={{ left: -2 * imageWidth, pointerEvents: 'none' }}>
        <OversamplingContext value={imageWidth / CARD_WIDTH}>
          <ScaledFace ref={frontRef} width={imageWidth}>
            {front}
          </ScaledFace>
          {hasCode && (
            <ScaledFace ref={backRef} width={imageWidth} faceHeight={BACK_HEIGHT}>
              <BackFace theme={face.theme} content={face.content} payload={payload} />
            </ScaledFace>
          )}
        </OversamplingContext>
      </View>
      <Dialog
        title="Share your card"
        message={getOwnCardLabel(card)}
        onClose={() => onAnswer(null)}
      >
        <View>
          <DividedList inset={0}>
            <ShareOption
              label="Contact file"
              description="For their address book"
              onPress={() => onAnswer({})}
            >
              <Icon name="card-account-details-outline" size={30} color="accent" />
            </ShareOption>
            <ShareOption
              label="Card image"
              description="For an email signature"
              onPress={() => captureFace(frontRef, ' card')}
            >
              <ScaledFace width={THUMBNAIL_WIDTH}>{front}</ScaledFace>
            </ShareOption>
            {hasCode && (
              <ShareOption
                label="QR code image"
                description="For a slide or lock screen"
                onPress={() => captureFace(backRef, ' QR code')}
              >
                <Icon name="qrcode" size={40} color="ink" />
              </ShareOption>
            )}
          </DividedList>
        </View>
      </Dialog>
    </>
  );
};

export default ShareDialog;
