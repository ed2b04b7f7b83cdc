import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconBadge from '../../components/IconBadge';

/** Says that a photo cannot be read. `button` holds the Button props of the next step. */
const UnreadablePhoto = ({ message, button }) => (
  <EmptyState
    illustration={<IconBadge icon="image-broken-variant" tone="danger" shape="circle" />}
    title="Can’t open this photo"
    message={message}
  >
    <Button {...button} />
  </EmptyState>
);

export default UnreadablePhoto;
