import Notice from '../../components/Notice';

const NOTICES = {
  blurred: { icon: 'blur', text: 'This looks blurred. Move back a little' },
  truncated: {
    icon: 'image-broken-variant',
    text: 'Part of this photo is missing. Check every detail',
  },
};

const PhotoDefectNotice = ({ defect, action }) => <Notice {...NOTICES[defect]} action={action} />;

export default PhotoDefectNotice;
