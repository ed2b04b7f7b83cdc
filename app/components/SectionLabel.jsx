import { clsx } from 'clsx';
import AppText from './AppText';

const SectionLabel = ({ className, children }) => (
  <AppText variant="section" color="secondary" role="heading" className={clsx('px-1', className)}>
    {children}
  </AppText>
);

export default SectionLabel;
