import { Directory, File, Paths } from "expo-file-system";

// Resolved on each use, because iOS moves the app's folder when it updates the app.
const photoFolder = () => new Directory(Paths.document, "photos");

export const photoUri = async (fileName) => new File(photoFolder(), fileName).uri;

export async function keepPhoto(temporaryUri, fileName) {
  const folder = photoFolder();
  folder.create({ idempotent: true });
  await new File(temporaryUri).copy(new File(folder, fileName));
}

export async function discardTemporary(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const deletePhoto = async (fileName) => discardTemporary(await photoUri(fileName));
