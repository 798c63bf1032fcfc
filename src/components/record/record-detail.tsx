import type { ReactNode } from "react";

import type { MediaOwner } from "@/data/entities/media";

import { Screen, ScreenBody } from "../layout/screen";
import { MediaGallery } from "../media/media-gallery";
import { RecordActions } from "./record-actions";

/** About what the header shows on a small phone. A Detail repeats a longer title among its fields. */
export const MAX_HEADER_TITLE_LENGTH = 24;

interface Props {
  owner: MediaOwner;
  expeditionId: string;
  title: string;
  subtitle: string;
  /** The panels below the photos and memos. */
  children: ReactNode;
}

/** The frame of a log's or zone's Detail. */
export function RecordDetail({ owner, expeditionId, title, subtitle, children }: Props) {
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      exit="back"
      actions={<RecordActions owner={owner} expeditionId={expeditionId} name={title} />}
    >
      <ScreenBody>
        <MediaGallery owner={owner} />
        {children}
      </ScreenBody>
    </Screen>
  );
}
