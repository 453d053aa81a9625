import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";

import { whileParked } from "../../services/parkedDraft.js";
import { discardTemporary, keepPhoto } from "../../services/photoFiles";
import { PHOTO_SOURCES, shrinkPhoto } from "../../services/photoPicker.js";

// The system clears its cache in the end, so a file that will not go is no reason to fail.
const discard = (uri) => uri && discardTemporary(uri).catch(() => {});

/** The form's photo. A new one stays a temporary file until `keep`, so Cancel leaves nothing. */
export function usePhotoDraft(savedPath, draftToPark) {
  const [shown, setShown] = useState({ path: savedPath });
  const [status, setStatus] = useState({});
  // What Save should store. It is ahead of `shown` while a photo is still being shrunk.
  const chosen = useRef(shown);
  const picking = useRef(null);

  function choose(next) {
    discard(chosen.current.newUri);
    chosen.current = next;
    setShown(next);
    setStatus({});
  }

  useEffect(
    () => () => void Promise.resolve(picking.current).then(() => discard(chosen.current.newUri)),
    [],
  );

  async function pickFrom(source) {
    try {
      const { uri, denied } = await whileParked(draftToPark, PHOTO_SOURCES[source]);
      if (denied) setStatus({ error: { cause: "cameraDenied" } });
      if (!uri) return;
      setStatus({ isBusy: true });
      choose({ path: null, newUri: await shrinkPhoto(uri).finally(() => discard(uri)) });
    } catch {
      setStatus({ error: { cause: "photoUnreadable" } });
    }
  }

  return {
    ...shown,
    ...status,
    isChanged: Boolean(shown.newUri) || shown.path !== savedPath,

    pick(source) {
      if (!status.isBusy) picking.current = pickFrom(source);
    },

    remove: () => choose({ path: null }),

    /** Stores a new photo, and gives the file name for the record. */
    async keep() {
      if (status.isBusy) await picking.current;
      const { path, newUri } = chosen.current;
      if (!newUri) return path;
      const fileName = `${randomUUID()}.jpg`;
      await keepPhoto(newUri, fileName);
      return fileName;
    },
  };
}
