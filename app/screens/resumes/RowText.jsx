/** @jsxImportSource react */
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';

const styles = StyleSheet.create({ column: { flex: 1 } });

const RowText = ({ title, subtitle, isMuted = false }) => (
  <View style={styles.column}>
    <AppText weight="semibold" color={isMuted ? 'muted' : 'ink'} numberOfLines={3}>
      {title}
    </AppText>
    {Boolean(subtitle) && (
      <AppText variant="subtitle" color={isMuted ? 'muted' : 'secondary'} numberOfLines={2}>
        {subtitle}
      </AppText>
    )}
  </View>
);

export default RowText;
