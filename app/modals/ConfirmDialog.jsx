import Dialog from './Dialog';

const ConfirmDialog = ({ confirmLabel, isDestructive = false, onAnswer, ...dialogProps }) => (
  <Dialog
    tone={isDestructive ? 'danger' : 'accent'}
    onClose={() => onAnswer(false)}
    confirmButton={
      confirmLabel && {
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        onPress: () => onAnswer(true),
      }
    }
    {...dialogProps}
  />
);

export default ConfirmDialog;
