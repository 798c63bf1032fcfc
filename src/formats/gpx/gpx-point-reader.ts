import { parseDecimal } from "../import/parse-decimal";
import { parsePointTime } from "../import/parse-time";
import { createSourcePoint, type SourcePoint, type SourceTrack } from "../import/source-feature";
import { getAttribute, type XmlElement } from "../xml/xml-element";

const USUAL_POSITION_PATTERN = /^\s+lat="([^"&]*)"\s+lon="([^"&]*)"/;

export function readPosition(element: XmlElement): SourcePoint {
  // One match instead of two attribute scans, since most of a file is track points in this form.
  const match = USUAL_POSITION_PATTERN.exec(element.attributeText);
  return createSourcePoint(
    parseDecimal(match?.[2] ?? getAttribute(element, "lon")),
    parseDecimal(match?.[1] ?? getAttribute(element, "lat")),
  );
}

/** Collects the points of one track after another. */
export class TrackReader {
  private segments: SourcePoint[][] = [];
  private points: SourcePoint[] = [];
  private firstTimeText: string | undefined;
  private readonly unreadValueNames = new Set<string>();

  addPoint(element: XmlElement): void {
    const point = readPosition(element);
    element.children.forEach((child) => {
      if (child.name === "time") {
        point.recordedAt = parsePointTime(child.text);
        this.firstTimeText ??= child.text;
      } else if (child.name === "ele") {
        const altitudeM = parseDecimal(child.text);
        if (Number.isFinite(altitudeM)) point.altitudeM = altitudeM;
      } else {
        this.readOtherValues(child, point);
      }
    });
    this.points.push(point);
  }

  endSegment(): void {
    if (this.points.length > 0) this.segments.push(this.points);
    this.points = [];
  }

  takeTrack(): SourceTrack {
    // Some tools leave out <trkseg>.
    this.endSegment();
    const { segments, firstTimeText } = this;
    const unreadValueNames = [...this.unreadValueNames];
    this.segments = [];
    this.firstTimeText = undefined;
    this.unreadValueNames.clear();
    return { type: "track", segments, firstTimeText, unreadValueNames };
  }

  private readOtherValues({ name, text, children }: XmlElement, point: SourcePoint): void {
    if (children.length > 0) {
      children.forEach((child) => this.readOtherValues(child, point));
    } else if (name === "accuracyM") {
      const accuracyM = parseDecimal(text);
      if (accuracyM >= 0 && accuracyM < Infinity) point.accuracyM = accuracyM;
    } else if (text.trim() !== "") {
      this.unreadValueNames.add(name);
    }
  }
}
