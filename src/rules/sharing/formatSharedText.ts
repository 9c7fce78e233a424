import { collapseWhitespace } from '../../utils/text';

interface SharedSection {
  heading?: string;
  lines: string[];
  /** Defaults to `bullet`. `paragraph` has no marker and keeps the line breaks within a line. */
  lineStyle?: 'bullet' | 'numbered' | 'paragraph';
}

interface SharedDocument {
  title: string;
  subtitle?: string;
  sections: SharedSection[];
}

function joinNonEmpty(parts: (string | undefined)[], separator: string): string {
  return parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);
}

function formatSection({ heading, lines, lineStyle = 'bullet' }: SharedSection): string {
  const formattedLines = lines
    .filter((line) => line.trim() !== '')
    .map((line, index) => {
      if (lineStyle === 'paragraph') return line;
      const marker = lineStyle === 'numbered' ? `${index + 1}.` : '•';
      return `${marker} ${collapseWhitespace(line)}`;
    });
  return formattedLines.length === 0 ? '' : joinNonEmpty([heading, ...formattedLines], '\n');
}

/** Lays out plain text for the share sheet. Blank lines and sections without lines are omitted. */
export function formatSharedText({ title, subtitle, sections }: SharedDocument): string {
  const header = joinNonEmpty([title, subtitle], '\n');
  return joinNonEmpty([header, ...sections.map(formatSection)], '\n\n');
}
