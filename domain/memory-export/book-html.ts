import escapeHtml from 'lodash/escape';

import { buildBookStyle, type BookTheme } from './book-style';

const MAX_PHOTOS_PER_ROW = 3;
/** As a percentage of the text's width. Two rows, with their headings and short texts, fit a page. */
const MAX_ROW_HEIGHT_PERCENT = 54;
/** A photo outside these is cropped. */
const MIN_ASPECT_RATIO = 0.45;
const MAX_ASPECT_RATIO = 3;
/** A text within both precedes its photos on one page. A longer one follows them, and can break. */
const MAX_UNBROKEN_LENGTH = 300;
const MAX_UNBROKEN_LINE_COUNT = 5;
const RULED_PANEL = `<div class="ruled">${'<div></div>'.repeat(10)}</div>`;

export interface BookPhoto {
  readonly dataUri: string;
  readonly width: number;
  readonly height: number;
}

export interface BookMemory {
  readonly heading: string;
  readonly linkedDay: string | undefined;
  readonly text: string;
  readonly photos: readonly BookPhoto[];
}

export interface BookMonth {
  readonly title: string;
  readonly memories: readonly BookMemory[];
}

export interface BookRow {
  readonly label: string;
  readonly detail: string;
}

export interface BookTable {
  readonly title: string;
  readonly rows: readonly BookRow[];
}

/** Every string is plain text. */
export interface BookVolume {
  readonly languageCode: string;
  readonly title: string;
  readonly caption: string;
  readonly summaryLines: readonly string[];
  readonly coverPhoto: BookPhoto | null;
  readonly months: readonly BookMonth[];
  readonly tables: readonly BookTable[];
}

function getAspectRatio({ width, height }: BookPhoto): number {
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

/** Rows differ by at most one photo, so none is left alone in the last. */
function splitIntoRows(photos: readonly BookPhoto[]): BookPhoto[][] {
  const rowCount = Math.ceil(photos.length / MAX_PHOTOS_PER_ROW);
  const getRowStart = (row: number) => Math.floor((row * photos.length) / rowCount);
  return Array.from({ length: rowCount }, (_, row) =>
    photos.slice(getRowStart(row), getRowStart(row + 1)),
  );
}

/** Each width is proportional to its aspect ratio, which gives one height without cropping. */
function renderPhotoRow(photos: readonly BookPhoto[]): string {
  const totalRatio = photos.reduce((sum, photo) => sum + getAspectRatio(photo), 0);
  const images = photos.map((photo) => {
    const ratio = getAspectRatio(photo);
    return `<img alt="" style="flex-grow: ${ratio / totalRatio}; aspect-ratio: ${ratio}" src="${photo.dataUri}">`;
  });
  const widthPercent = Math.min(100, totalRatio * MAX_ROW_HEIGHT_PERCENT);
  return `<div class="photos" style="width: ${widthPercent}%">${images.join('')}</div>`;
}

function renderMemory({ heading, linkedDay, text, photos }: BookMemory): string {
  const [firstRow = '', ...otherRows] = splitIntoRows(photos).map(renderPhotoRow);
  const isShort =
    text.length <= MAX_UNBROKEN_LENGTH && text.split('\n').length <= MAX_UNBROKEN_LINE_COUNT;
  const paragraph = text ? `<p dir="auto">${escapeHtml(text)}</p>` : '';
  return `<article>
<div class="unbroken">
<h3>${escapeHtml(heading)}${linkedDay ? `<span> · ${escapeHtml(linkedDay)}</span>` : ''}</h3>
${isShort ? paragraph : ''}${firstRow}
</div>${otherRows.join('')}${isShort ? '' : paragraph}
</article>`;
}

function renderMonth({ title, memories }: BookMonth): string {
  return `<section><h2>${escapeHtml(title)}</h2>${memories.map(renderMemory).join('')}</section>`;
}

function renderTable({ title, rows }: BookTable): string {
  if (rows.length === 0) return '';
  const renderRow = ({ label, detail }: BookRow) =>
    `<div class="row"><b>${escapeHtml(label)}</b><span>${escapeHtml(detail)}</span></div>`;
  return `<section class="table"><h2>${escapeHtml(title)}</h2>${rows.map(renderRow).join('')}</section>`;
}

function renderCover({ title, caption, summaryLines, coverPhoto }: BookVolume): string {
  return `<header class="cover">
${coverPhoto ? `<img alt="" src="${coverPhoto.dataUri}">` : RULED_PANEL}
<p class="caption">${escapeHtml(caption)}</p>
<h1>${escapeHtml(title)}</h1>
${summaryLines.map((line) => `<p>${escapeHtml(line)}</p>`).join('')}
</header>`;
}

/** A self-contained document. Its content security policy forbids scripts and network access. */
export function renderBookHtml(volume: BookVolume, theme: BookTheme): string {
  return `<!DOCTYPE html>
<html lang="${volume.languageCode}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${volume.title} · ${volume.caption}`)}</title>
<style>${buildBookStyle(theme)}</style>
</head>
<body>
${renderCover(volume)}
${volume.months.map(renderMonth).join('\n')}
${volume.tables.map(renderTable).join('\n')}
</body>
</html>`;
}
