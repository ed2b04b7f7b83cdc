import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';

const DOUBLE_TAP_MS = 350;

/** Ignores touches for a moment after the screen gains focus. */
const DoubleTapGuard = ({ children }) => {
  const [isActive, setIsActive] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(false);
      };
    }, []),
  );

  return (
    <View aria-hidden={!isActive} style={{ pointerEvents: isActive ? 'auto' : 'none' }}>
      {children}
    </View>
  );
};

/** It lies where a form has Save, so it ignores the second tap of a double tap on that. */
const EditButton = ({ onPress }) => (
  <DoubleTapGuard>
    <Button label="Edit" variant="tonal" size="small" onPress={onPress} />
  </DoubleTapGuard>
);

export default EditButton;
