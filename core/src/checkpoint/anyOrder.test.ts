import { base64 } from '@scure/base';
import fc from 'fast-check';
import { assert, expect, it } from 'vitest';
import type { Reason } from '../pass/types';
import { isPhotoFault } from './outcome';
import type { Tap } from './state';
import { findingOn, person, Post, type Person } from './testing/post';

/** What the phone's list, and the server, have against each person. */
type Traveller = Person & { listed: Reason | null; truth: Reason | null };

const PEOPLE: Traveller[] = [
  { ...person('Sound'), listed: null, truth: null },
  { ...person('Also sound'), listed: null, truth: null },
  { ...person('No photo', { hasPhoto: false }), listed: null, truth: null },
  { ...person('Just revoked'), listed: null, truth: 'withdrawn' },
  { ...person('Long revoked'), listed: 'withdrawn', truth: 'withdrawn' },
  { ...person('New key'), listed: 'unknownKey', truth: null },
  { ...person('Stolen key'), listed: null, truth: 'unknownKey' },
];

/** The post and the world around it: work that a check calls for is done whenever a step says. */
class World {
  readonly post = new Post();
  private readonly pending: ((succeeds: boolean) => void)[] = [];
  private isListFresh = false;
  /** Whose document began the latest check, when, and whose photo code has been read since. */
  private present: { who?: Traveller; since: number; photoOf?: Person | null } = { since: 0 };

  constructor(private readonly seen: Set<string>) {}

  show(text: string, byCamera: boolean): void {
    const { post } = this;
    const { check } = post.state;
    if (byCamera && !post.isCameraOn) return;
    post.send({ type: byCamera ? 'scanned' : 'typed', text });
    const isRead = !byCamera || Boolean(check?.onPhone);
    if (text.startsWith('SP1:') && isRead) {
      this.present.photoOf = PEOPLE.find(({ photoCode }) => photoCode === text) ?? null;
    }
    if (!text.startsWith('SC1:') || !isRead) return;
    const shown = post.state.check?.code;
    const isBeside = byCamera && post.state.view.sightings.some((each) => each.text === shown);
    assert(shown === text || isBeside, 'A verdict stayed, with only another document in view');
  }

  wait(ms: number): void {
    this.post.now += ms;
    this.post.send({ type: 'tick' });
  }

  finishWork(pick: number, succeeds: boolean): void {
    this.pending.splice(pick % this.pending.length, 1)[0]?.(succeeds);
  }

  renewList(): void {
    this.isListFresh = true;
    const { check } = this.post.state;
    if (check?.onPhone) this.judge(check.id, this.present.who);
  }

  private judge(id: number, who?: Traveller): void {
    const reason = who ? who[this.isListFresh ? 'truth' : 'listed'] : 'notOurs';
    this.post.send({ type: 'judged', id, finding: findingOn(who?.claims ?? null, reason) });
  }

  private answer(id: number, { claims, truth }: Traveller, wasCalledValid: boolean): void {
    const { post } = this;
    const hasPhoto = truth === null && claims.photoHash !== null;
    post.send({ type: 'answered', id, finding: findingOn(claims, truth), hasPhoto });
    if (hasPhoto) {
      const uri = `server:${claims.fullName}`;
      this.pending.push((ok) => post.send({ type: 'photoFetched', id, uri: ok ? uri : null }));
    }
    if (truth === null || !wasCalledValid || this.isListFresh) return;
    const isAlerted = post.alerts.some((alert) => alert.startsWith(claims.fullName));
    this.seen.add(isAlerted ? 'alerted' : 'corrected on screen');
    if (!isAlerted) expect(post.outcome).toMatchObject({ reason: truth, claims });
  }

  /** Does what the app does on seeing a new check. */
  followCheck(idBefore: number): void {
    const { post } = this;
    const { check } = post.state;
    if (!check || check.id === idBefore) return;
    const { id } = check;
    const who = PEOPLE.find(({ code }) => code === check.code);
    this.present = { who, since: post.now };
    this.pending.unshift(() => {
      this.judge(id, who);
      if (!who || post.state.check?.id !== id) return;
      const wasCalledValid = post.state.check.onPhone?.verdict === 'valid';
      this.pending.push((ok) =>
        ok ? this.answer(id, who, wasCalledValid) : post.send({ type: 'notAnswered', id }),
      );
    });
  }

  inspectScreen(): void {
    const { outcome, now } = this.post;
    if (!outcome) return;
    const { who, since, photoOf } = this.present;
    this.seen.add(outcome.heading);
    assert(now - since < 120_000, 'A verdict outlived two minutes');
    if (isPhotoFault(outcome)) return assert(photoOf !== undefined, 'No photo code was read');
    assert(outcome.source !== 'asking' || now - since < 3000, 'Provisional for over 3 s');
    if (!outcome.claims) return assert(outcome.heading !== 'valid' && !outcome.face);

    assert(who && outcome.claims === who.claims, "The verdict is another person's");
    assert(photoOf === undefined || photoOf === who, "A verdict outlived a stranger's photo code");
    const faces = [`server:${who.claims.fullName}`, base64.encode(who.portrait)];
    const { face } = outcome;
    assert(!face || faces.some((own) => face.endsWith(own)), "The face is another person's");
    if (outcome.heading !== 'valid') return assert(!face, 'A face beside a refusal');

    assert(!this.isListFresh || who.truth === null, 'Valid against the list');
    if (!outcome.isFinal) return;
    this.seen.add('green');
    assert(face || !who.claims.photoHash, 'Green with no face');
  }
}

/** An action with a name, so that a failing order can be read. */
function step(name: string, act: (world: World) => void) {
  return { act, toString: () => name };
}

const TAPS: Tap[] = ['scanNext', 'scanNext', 'enterCode', 'useCamera', 'dismissCorrection'];

function showing(texts: [name: string, text: string][]) {
  return fc
    .tuple(fc.constantFrom(...texts), fc.boolean())
    .map(([[name, text], byCamera]) =>
      step(`${byCamera ? 'scan' : 'type'} ${name}`, (world) => world.show(text, byCamera)),
    );
}

const documents = showing(PEOPLE.map(({ claims, code }) => [claims.fullName, code]));
const otherCodes = showing([
  ...PEOPLE.map((each): [string, string] => [`photo of ${each.claims.fullName}`, each.photoCode]),
  ['a damaged photo', 'SP1:0'],
  ['a frame', 'SL1:00'],
  ['a link', 'https://example.org/'],
]);
const replies = fc
  .tuple(fc.nat(2), fc.nat(3))
  .map(([pick, luck]) =>
    step(`${luck ? 'finish' : 'fail'} job ${pick}`, (world) => world.finishWork(pick, luck > 0)),
  );
const steps = fc.oneof(
  { weight: 4, arbitrary: documents },
  { weight: 3, arbitrary: otherCodes },
  { weight: 10, arbitrary: replies },
  {
    weight: 3,
    arbitrary: fc.constantFrom(...TAPS.map((tap) => step(tap, ({ post }) => post.tap(tap)))),
  },
  {
    weight: 3,
    arbitrary: fc
      .constantFrom(100, 700, 1100, 2100, 3000, 119_000)
      .map((ms) => step(`wait ${ms}`, (world) => world.wait(ms))),
  },
  fc.constantFrom(
    step('a new list', (world) => world.renewList()),
    step('leave the app', ({ post }) => post.send({ type: 'interrupted' })),
    step('close the scanner', ({ post }) => post.send({ type: 'closed' })),
  ),
);

it('in any order of scans, replies and taps, no verdict or face stands against another person', () => {
  const seen = new Set<string>();
  const property = fc.property(fc.array(steps, { maxLength: 60, size: 'max' }), (order) => {
    const world = new World(seen);
    for (const { act } of order) {
      const { checksBegun } = world.post.state;
      act(world);
      world.followCheck(checksBegun);
      world.inspectScreen();
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
  expect([...seen].sort()).toEqual([
    'alerted',
    'cannotCheck',
    'corrected on screen',
    'damagedPhoto',
    'green',
    'invalid',
    'valid',
    'wrongPhoto',
  ]);
});
