import {setImmediate as letOthersRun} from 'node:timers/promises';

export interface Lesson<Label> {
  label: Label;
  features: number[];
}

export interface Guess<Label> {
  label: Label;
  chance: number;
}

/** Gives every label, the likeliest first. */
export type Classifier<Label> = (features: number[]) => Guess<Label>[];
export type Random = () => number;

const SLOTS = 2 ** 21;
const SEEN_ONCE = -1;
const PASSES = 4;
const FIRST_STEP = 1;
/** Hiding features while learning keeps it from leaning on any one of them. */
const HIDDEN_SHARE = 0.4;
const SMALLEST_ERROR = 0.01;
const LESSONS_BETWEEN_PAUSES = 100;

/** Every process learns the same weights. */
export function seededRandom(): Random {
  let state = 2027;
  return () => (state = Math.imul(state + 1, 1664525)) / 2 ** 32 + 0.5;
}

function strengthOf(featureCount: number): number {
  return Math.max(featureCount, 1) ** -0.4;
}

/** A row holds one feature's weight for each label, and is known by where it starts. */
interface Weights {
  values: Float32Array;
  labelCount: number;
}

function chancesOf({values, labelCount}: Weights, rows: number[], strength: number): number[] {
  const odds: number[] = [];
  let total = 0;
  for (let label = 0; label < labelCount; label++) {
    let score = 0;
    for (let at = 0; at < rows.length; at++) {
      score += values[(rows[at] ?? 0) + label] ?? 0;
    }
    const odd = Math.exp(score * strength);
    odds.push(odd);
    total += odd;
  }
  return odds.map(odd => odd / total);
}

function learn(weights: Weights, rows: number[], answer: number, step: number): void {
  const {values} = weights;
  const strength = strengthOf(rows.length);
  chancesOf(weights, rows, strength).forEach((chance, label) => {
    const error = Number(label === answer) - chance;
    if (Math.abs(error) > SMALLEST_ERROR) {
      for (const row of rows) {
        values[row + label] = (values[row + label] ?? 0) + step * strength * error;
      }
    }
  });
}

async function inTurns<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let done = 0;
  for (const item of items) {
    work(item);
    if (++done % LESSONS_BETWEEN_PAUSES === 0) {
      await letOthersRun();
    }
  }
}

function rowsOf(rowOf: Int32Array, features: number[]): number[] {
  return features.map(feature => rowOf[feature % SLOTS] ?? 0).filter(row => row > 0);
}

function classifierOf<Label>(
  labels: Label[],
  rowOf: Int32Array,
  weights: Weights,
): Classifier<Label> {
  return features => {
    const shownShare = 1 - HIDDEN_SHARE;
    const rows = rowsOf(rowOf, features);
    // Unknown features count by half, so unfamiliar text gets a less certain answer.
    const count = (rows.length + features.length) / 2;
    const chances = chancesOf(weights, rows, shownShare * strengthOf(count * shownShare));
    return labels
      .map((label, at) => ({label, chance: chances[at] ?? 0}))
      .sort((one, other) => other.chance - one.chance);
  };
}

/** Multinomial logistic regression, by stochastic gradient descent. */
export async function train<Label>(
  labels: Label[],
  lessons: Iterable<Lesson<Label>>,
  random: Random,
): Promise<Classifier<Label>> {
  const labelCount = labels.length;
  const rowOf = new Int32Array(SLOTS);
  let rowCount = 1;

  // A feature that occurs once is an accident of one lesson, and gets no row.
  const read: Lesson<Label>[] = [];
  await inTurns(lessons, lesson => {
    read.push(lesson);
    for (const feature of lesson.features) {
      const slot = feature % SLOTS;
      rowOf[slot] = rowOf[slot] === SEEN_ONCE ? rowCount++ * labelCount : rowOf[slot] || SEEN_ONCE;
    }
  });
  const course: {rows: number[]; answer: number; turn: number}[] = [];
  await inTurns(read, ({label, features}) =>
    course.push({rows: rowsOf(rowOf, features), answer: labels.indexOf(label), turn: random()}),
  );
  course.sort((one, other) => one.turn - other.turn);

  const weights = {values: new Float32Array(rowCount * labelCount), labelCount};
  let stepsLeft = PASSES * course.length;
  for (let pass = 0; pass < PASSES; pass++) {
    await inTurns(course, ({rows, answer}) => {
      const shown = rows.filter(() => random() > HIDDEN_SHARE);
      learn(weights, shown, answer, (FIRST_STEP * stepsLeft--) / (PASSES * course.length));
    });
  }
  return classifierOf(labels, rowOf, weights);
}
