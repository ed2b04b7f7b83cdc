import { buildRecord } from '../transaction';

export async function saveProfile(transaction, changes, { imageUri, removePhoto } = {}) {
  const { profile } = transaction.records;
  const currentPhotoUri = removePhoto ? null : profile?.photoUri;
  const edited = buildRecord('profile', profile, {
    ...changes,
    photoUri: imageUri ? await transaction.addImage(imageUri) : currentPhotoUri,
    updatedAt: profile?.updatedAt ?? transaction.createTimestamp(),
  });
  return profile
    ? transaction.putEditedRecord('profile', profile, edited)
    : transaction.putValidRecord('profile', edited);
}
