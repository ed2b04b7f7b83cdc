import { clsx } from 'clsx';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Photo from '../../../components/Photo';
import Spinner from '../../../components/Spinner';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';

const KINDS = {
  logo: { title: 'Logo', icon: 'image-outline', className: 'rounded-input', contentFit: 'contain' },
  photo: {
    title: 'Photo',
    icon: 'account-outline',
    className: 'rounded-full',
    contentFit: 'cover',
  },
};

/** `kind` is 'logo' or 'photo', and `draft` is the result of useImageDraft. */
const ImageField = ({ kind, draft: { uri, isLoading, chooseImage, clearImage } }) => {
  const { files } = useServices();
  const { title, icon, className, contentFit } = KINDS[kind];
  const verb = uri ? 'Change' : 'Add';
  return (
    <View className="min-w-[144px] flex-1 flex-row items-center">
      <Touchable
        label={`${verb} ${kind}`}
        onPress={chooseImage}
        className="min-h-12 shrink flex-row items-center gap-2.5 rounded-input"
      >
        <View
          className={clsx(
            'h-12 w-12 items-center justify-center overflow-hidden',
            // A middle gray shows both a dark and a white logo.
            uri ? 'bg-outline-strong' : 'bg-accent-soft',
            className,
          )}
        >
          {isLoading && <Spinner size="small" color="accent" />}
          {!isLoading && !uri && <Icon name={icon} size={24} color="accent" />}
          {!isLoading && uri && (
            <Photo
              source={files.getImageSource(uri)}
              contentFit={contentFit}
              style={{ width: '100%', height: '100%' }}
            />
          )}
        </View>
        <View className="shrink">
          <AppText weight="bold" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          <AppText variant="label" weight="semibold" color="accent" maxFontSizeMultiplier={1.2}>
            {verb}
          </AppText>
        </View>
      </Touchable>
      {uri && (
        <IconButton
          icon="close"
          size={18}
          color="muted"
          label={`Remove ${kind}`}
          onPress={clearImage}
          className="-mr-2"
        />
      )}
    </View>
  );
};

export default ImageField;
