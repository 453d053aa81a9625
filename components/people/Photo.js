import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { photoUri } from "../../services/photoFiles";

export default function Photo({ fileName, uri: knownUri }) {
  const [uri, setUri] = useState(knownUri);

  useEffect(() => {
    if (!knownUri) photoUri(fileName).then(setUri, () => setUri(null));
  }, [fileName, knownUri]);

  if (!uri) return null;
  return (
    <Image
      testID="photo"
      source={{ uri }}
      accessibilityLabel=""
      // A copy in the disk cache would outlive the deleted photo.
      cachePolicy="memory"
      onError={() => setUri(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
