import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const LONGEST_EDGE = 1024;
const PICKER_OPTIONS = { mediaTypes: ["images"] };

/** An upright JPEG in the cache. Encoding it afresh drops the original's location data. */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, because a picker can report a rotated photo's sides swapped.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_EDGE) {
    const longSide = image.width > image.height ? "width" : "height";
    image = await context.resize({ [longSide]: LONGEST_EDGE }).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

const outcome = (result) => ({ uri: result?.assets?.[0]?.uri });

/** Each gives { uri } of the original, no uri if the user backed out, or { denied }. */
export const PHOTO_SOURCES = {
  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted
      ? outcome(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))
      : { denied: true };
  },
  // The system's picker hands over one photo, and needs no permission for that.
  library: async () => outcome(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  interrupted: async () => outcome(await ImagePicker.getPendingResultAsync()),
};
