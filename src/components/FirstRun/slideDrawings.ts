export const DRAWING_WIDTH = 280;

/** A line drawing as SVG path data by part. The layers are painted in the order listed here. */
export interface Drawing {
  height: number;
  /** Filled with the pale surface colour and outlined in ink. */
  shadedShapes: Record<string, string>;
  lines: Record<string, string>;
  solidShapes: Record<string, string>;
  /** The SVG transform that positions the wren. */
  wrenTransform: string;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** The wren on a roof, reciting a checklist. */
export const HOUSE_DRAWING: Drawing = {
  height: 200,
  shadedShapes: {
    roof: 'M28 130L52 92H134L158 130Z',
    door: 'M58 192V165a13 13 0 0 1 26 0V192Z',
    tallTulip: 'M190 140l5.5 5l4.5-8l4.5 8l5.5-5c2 13-2 19-10 19s-12-6-10-19Z',
    shortTulip: 'M226 157l4.5 4l3.5-6l3.5 6l4.5-4c1.5 10-1.5 15-8 15s-9.5-5-8-15Z',
  },
  lines: {
    ground: 'M8 192H14M24 192H254M264 192H272',
    walls: 'M40 130V192M146 130V192',
    window: 'M102 148h26v24h-26ZM115 148v24M102 160h26',
    stems: 'M200 159V192M200 186q-12-3-14-16M200 182q9-2 12-11M234 172V192M234 188q8-2 10-9',
    bubble:
      'M172 6H256a16 16 0 0 1 16 16V80a16 16 0 0 1-16 16H172a16 16 0 0 1-16-16V52L142 43L156 36V22a16 16 0 0 1 16-16Z',
    ticks: 'M172 28l5 5l9-11M172 51l5 5l9-11',
    checkbox: drawCircle(178.5, 74, 6),
    text: 'M197 28H254M197 51H238M197 74H248',
  },
  solidShapes: { doorknob: drawCircle(77, 175, 0.6) },
  wrenTransform: 'translate(47 16) scale(0.85)',
};

/** The wren on a calendar, singing beside an alarm clock. */
export const ALARM_DRAWING: Drawing = {
  height: 200,
  shadedShapes: {
    calendarHeader: 'M28 140V130a8 8 0 0 1 8-8H100a8 8 0 0 1 8 8V140Z',
    leftBell: 'M152 99a20 20 0 0 1 32-23Z',
    rightBell: 'M248 99a20 20 0 0 0-32-23Z',
  },
  lines: {
    ground: 'M6 192H10M20 192H254M264 192H272',
    calendar: 'M28 140V192M108 140V192',
    days: 'M43 156h5M65 156h5M87 156h5M43 175h5M65 175h5',
    tick: 'M83 175l5 5l9-11',
    dial: drawCircle(200, 136, 48),
    hourMarks: 'M200 97v5M239 136h-5M200 175v-5M161 136h5',
    hands: 'M183 124L200 136L222 115',
    feet: 'M173 176l-10 16M227 176l10 16',
    hammer: 'M200 88V73M194 72h12',
    ringing: 'M139 82q1-14 13-22M128 76q3-16 16-25M261 82q-1-14-13-22M272 76q-3-16-16-25',
    noteStems: 'M113 52V30q2 7 9 8M157 31V11l17-4V27',
  },
  solidShapes: {
    pivot: drawCircle(200, 136, 2.5),
    noteHeads: drawCircle(109.5, 52, 3.5) + drawCircle(153.5, 31, 3.5) + drawCircle(170.5, 27, 3.5),
  },
  wrenTransform: 'translate(21 46) scale(0.85)',
};

/** The wren on a washing line, with a note pegged up for each category. */
export const WASHING_LINE_DRAWING: Drawing = {
  height: 130,
  shadedShapes: {
    shoppingNote: 'M90 65l50 2l-2 56l-50-2Z',
    homeNote: 'M152 67l50-2l2 56l-50 2Z',
    medicalNote: 'M213 63l49-8l9 55l-49 8Z',
  },
  lines: {
    line: 'M4 52Q140 82 276 52',
    basket: 'M99 92l30 1l-5 17l-21-1ZM106 92q8-22 16 1M110 99v4M117 99v4',
    house: 'M163 96l15-15l16 14M167 93l1 17l22-1l-1-18M179 109v-8',
    cross: 'M237 76l8-1l1 8l8-1l1 8l-8 1l1 8l-8 1l-1-8l-8 1l-1-8l8-1Z',
  },
  solidShapes: {
    pegs: 'M114 58h2v14h-2ZM176 58h2v14h-2ZM235 51l2-0.3l2 14l-2 0.3Z',
    largeSparkle: 'M140 12q1 11 11 12q-10 1-11 12q-1-11-11-12q10-1 11-12Z',
    smallSparkle: 'M164 8q0.5 5 5 5.5q-4.5 0.5-5 5.5q-0.5-5-5-5.5q4.5-0.5 5-5.5Z',
  },
  wrenTransform: 'translate(12 -8) rotate(6) scale(0.72)',
};
