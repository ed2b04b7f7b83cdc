export async function saveProfile(transaction, changes, { imageUri, removePhoto } = {}) {
  const { profile } = transaction.records;
  const currentPhotoUri = removePhoto ? null : profile?.photoUri;
  return transaction.putRecord('profile', {
    ...profile,
    ...changes,
    photoUri: imageUri ? await transaction.addImage(imageUri) : currentPhotoUri,
    updatedAt: transaction.createTimestamp(profile?.updatedAt),
  });
}
