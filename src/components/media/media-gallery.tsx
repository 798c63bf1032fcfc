import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { SPACING } from "@/constants/layout";
import type { MediaOwner } from "@/data/entities/media";
import { useMedia } from "@/hooks/media/use-media";

import { Panel } from "../layout/panel";
import { Notice } from "../status/notice";
import { MemoRow } from "./memo-row";
import { PhotoStrip } from "./photo-strip";

const MAX_PHOTO_WIDTH = 420;
const PHOTO_ASPECT_RATIO = 3 / 2;

// Leaves the edge of the next photo in view, which shows that the strip scrolls.
const NEXT_PHOTO_VISIBLE_WIDTH = 48;

interface Props {
  owner: MediaOwner;
}

/** The photos and memos of a stored log or zone, as rows of a `ScreenBody`. */
export function MediaGallery({ owner }: Props) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const { data: media = [], isError, refetch } = useMedia(owner);
  if (isError) {
    return (
      <Notice
        tone="error"
        message={t("media.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    );
  }

  const photos = media.filter(({ type }) => type === "photo");
  const memos = media.filter(({ type }) => type === "audio");
  const availableWidth = windowWidth - 2 * SPACING.md - (photos.length > 1 ? NEXT_PHOTO_VISIBLE_WIDTH : 0);
  const photoWidth = Math.min(availableWidth, MAX_PHOTO_WIDTH);
  return (
    <>
      {photos.length > 0 && (
        <PhotoStrip photos={photos} photoWidth={photoWidth} photoHeight={photoWidth / PHOTO_ASPECT_RATIO} />
      )}
      {memos.length > 0 && (
        <Panel>
          {memos.map((memo, index) => (
            <MemoRow key={memo.id} memo={memo} number={index + 1} />
          ))}
        </Panel>
      )}
    </>
  );
}
