import { beforeEach, describe, expect, it } from 'vitest';
import type { Reason } from '../pass/types';
import { needsTicks } from './machine';
import { findingOn, person, Post, type Person } from './testing/post';

const [anna, borys] = [person('Anna'), person('Borys')];
const LINK = 'https://example.org/';

let post: Post;
beforeEach(() => void (post = new Post()));

const named = (fullName: string) => ({ claims: { fullName } });
const latest = () => post.state.checksBegun;

function phoneSays({ claims }: Person, reason: Reason | null = null) {
  post.send({ type: 'judged', id: latest(), finding: findingOn(claims, reason) });
}

function serverSays({ claims }: Person, reason: Reason | null = null, id = latest()) {
  const hasPhoto = reason === null && claims.photoHash !== null;
  post.send({ type: 'answered', id, finding: findingOn(claims, reason), hasPhoto });
}

function scan(who: Person, reason: Reason | null = null) {
  post.send({ type: 'scanned', text: who.code });
  phoneSays(who, reason);
}

function scanOffline(who: Person, reason: Reason | null = null) {
  scan(who, reason);
  post.send({ type: 'notAnswered', id: latest() });
}

describe('the face', () => {
  it('is awaited by the camera, and only then is a valid code final', () => {
    scanOffline(anna);
    expect(post.outcome).toMatchObject({ heading: 'valid', photo: 'awaited', isFinal: false });
    post.wait(300, anna.photoCode);
    expect(post.outcome).toMatchObject({ heading: 'valid', photo: 'shown', isFinal: true });
    expect(post.isCameraOn).toBe(false);
  });

  it('is not awaited where the record has no photo', () => {
    scanOffline(person('Vira', { hasPhoto: false }));
    expect(post.outcome).toMatchObject({ heading: 'valid', photo: 'none', isFinal: true });
  });

  it("is asked for by photo code when the server's photo does not arrive", () => {
    scan(anna);
    serverSays(anna);
    expect(post.outcome).toMatchObject({ photo: 'loading', isFinal: false });
    post.send({ type: 'photoFetched', id: latest(), uri: null });
    expect(post.outcome).toMatchObject({ photo: 'awaited', isFinal: false });
  });

  it.each([
    ["another person's", borys.photoCode, 'wrongPhoto'],
    ['a damaged', 'SP1:0', 'damagedPhoto'],
  ])('and the verdict are hidden by %s photo code, until the right one', (_, text, heading) => {
    scan(anna);
    post.send({ type: 'typed', text: anna.photoCode });
    post.send({ type: 'typed', text });
    serverSays(anna);
    post.send({ type: 'photoFetched', id: latest(), uri: 'data:anna' });
    expect(post.outcome).toEqual({ heading, isFinal: true });
    post.wait(100, anna.photoCode);
    expect(post.outcome).toMatchObject({ heading: 'valid', face: 'data:anna' });
  });

  it('is taken though its code was shown too early a moment ago', () => {
    post.wait(300, anna.photoCode);
    expect(post.state).toMatchObject({ check: null, notice: 'documentFirst' });
    scanOffline(anna);
    post.wait(100, anna.photoCode);
    expect(post.outcome).toMatchObject({ photo: 'shown' });
  });

  it('is not lost when a scanner types it before the code is judged', () => {
    post.send({ type: 'typed', text: anna.code });
    post.send({ type: 'typed', text: anna.photoCode });
    phoneSays(anna);
    expect(post.outcome).toMatchObject({ photo: 'shown' });
  });
});

describe('the camera', () => {
  it("begins the next person's check while a photo is awaited", () => {
    scanOffline(anna);
    scanOffline(borys);
    expect(post.outcome).toMatchObject(named('Borys'));
  });

  it('keeps to one of two codes in view, and follows the one that stays', () => {
    scanOffline(anna);
    scanOffline(borys);
    post.wait(5000, anna.code, borys.code);
    expect(latest()).toBe(2);
    post.wait(2100, anna.code);
    expect(post.state.check?.code).toBe(anna.code);
  });

  it('ignores a checked code until it has left the view, however long the camera was off', () => {
    scanOffline(anna, 'withdrawn');
    post.wait(70_000);
    post.tap('scanNext');
    post.wait(5000, anna.codeAt(101));
    post.wait(5000, anna.codeAt(102));
    expect(post.state).toMatchObject({ check: null, notice: 'sameCode' });

    post.wait(2000);
    expect(post.state.notice).toBeNull();
    post.wait(100, anna.codeAt(102));
    expect(latest()).toBe(2);
  });

  it('reads the next person beside the one just checked', () => {
    scanOffline(anna);
    post.tap('scanNext');
    post.wait(100, anna.code, borys.code);
    expect(post.state.check?.code).toBe(borys.code);
  });

  it('reads at once the live code that follows a screenshot', () => {
    scanOffline(anna, 'staleCode');
    post.wait(10_000);
    post.tap('scanNext');
    post.wait(100, anna.codeAt(103));
    expect(post.state.check?.code).toBe(anna.codeAt(103));
  });

  it('prefers our code to a foreign one that was read first, and never comes back to that', () => {
    post.wait(600, LINK);
    expect(post.state.check).toBeNull();
    scanOffline(anna);
    post.wait(3000, LINK);
    expect(post.outcome).toMatchObject(named('Anna'));
    post.tap('scanNext');
    post.wait(5000, LINK);
    expect(post.state.check).toBeNull();
  });

  it('refuses a foreign code that is alone, without the server, and still watches for ours', () => {
    post.wait(1000, LINK);
    phoneSays(anna, 'notOurs');
    expect(post.state.check).toMatchObject({ code: LINK, reply: 'settled' });
    post.wait(100, LINK, anna.code);
    expect(post.state.check?.code).toBe(anna.code);
  });

  it("judges neither a list's frames nor a foreign code beside them", () => {
    for (let frame = 0; frame < 30; frame++) post.wait(200, LINK, `SL1:${frame}`);
    expect(latest()).toBe(0);
  });
});

describe('the server', () => {
  it('is waited for, three seconds at most', () => {
    scan(anna);
    post.wait(2500, anna.photoCode);
    expect(post.outcome).toMatchObject({ source: 'asking', photo: 'shown', isFinal: false });
    post.wait(500);
    expect(post.outcome).toMatchObject({ source: 'phone', isFinal: true });
  });

  it('corrects a verdict that the guard has left, by name, and leaves the next one alone', () => {
    scan(anna);
    post.tap('scanNext');
    scanOffline(borys);
    serverSays(anna, 'withdrawn', 1);
    expect(post.outcome).toMatchObject({ heading: 'valid', ...named('Borys') });
    post.wait(200_000);
    expect(post.alerts).toEqual(['Anna: invalid']);
    post.tap('dismissCorrection');
    expect(post.state).toMatchObject({ corrections: [], unanswered: [] });
  });

  it('is not silenced by a tap that was already on its way', () => {
    scan(anna);
    post.wait(5000);
    serverSays(anna, 'withdrawn');
    post.tap('scanNext');
    expect(post.outcome).toMatchObject({ heading: 'invalid', source: 'corrected' });
    post.wait(1000);
    post.tap('scanNext');
    expect([post.outcome, post.alerts]).toEqual([null, []]);
  });

  it("is not silenced by the next person's scan, once the guard had stopped waiting", () => {
    scan(anna);
    post.wait(5000);
    serverSays(anna, 'withdrawn');
    post.send({ type: 'typed', text: borys.code });
    expect(post.alerts).toEqual(['Anna: invalid']);
  });

  it.each([
    [100, ['Anna: invalid']],
    [700, []],
  ])('refuses a provisional verdict %i ms before the next scan: %j', (ms, alerts) => {
    scan(anna);
    post.wait(2000);
    serverSays(anna, 'withdrawn');
    post.wait(ms);
    post.send({ type: 'typed', text: borys.code });
    post.wait(1000);
    expect(post.alerts).toEqual(alerts);
  });

  it("is reported under the phone's name for the holder, when it gives none", () => {
    scan(anna);
    serverSays(anna, 'unknownKey');
    expect(post.alerts).toEqual(['Anna: cannotCheck']);
  });
});

describe('a verdict left on screen', () => {
  it('clears after two minutes, and then the machine is at rest', () => {
    scanOffline(anna);
    post.wait(119_900);
    expect(post.outcome).not.toBeNull();
    post.wait(100);
    expect([post.outcome, needsTicks(post.state)]).toEqual([null, false]);
  });

  it.each(['withdrawn', 'unknownKey'] as const)('gives way to a newer list: %s', (reason) => {
    scan(anna);
    serverSays(anna);
    post.send({ type: 'photoFetched', id: latest(), uri: 'data:anna' });
    phoneSays(anna, reason);
    expect(post.outcome).toMatchObject({ reason, face: null });
  });

  it("keeps the server's refusal under a list that knows nothing of it", () => {
    scan(anna, 'unknownKey');
    serverSays(anna, 'passExpired');
    phoneSays(anna);
    expect(post.outcome).toMatchObject({ heading: 'expired' });
  });
});
