import fc from 'fast-check';
import { damagedBytes, damagedText } from '../../pass/testing/fuzz';
import type { Verify } from '../../pass/types';
import { frameOf, readFrame } from '../frame';
import { HOUR, MORNING, sampleList } from './sampleList';
import { TestPhone } from './testPhone';

/** No text throws, what is read is exactly what was written, and a changed frame changes nothing. */
export async function frameProperty(verify: Verify): Promise<fc.IAsyncProperty<[string]>> {
  const { frames } = await sampleList(125, { issuedAt: MORNING + HOUR });
  const phone = await new TestPhone(undefined, verify).sync((await sampleList(120)).whole);
  const before = await phone.keeper.load();
  const now = new Date((MORNING + HOUR) * 1000);
  const wrapped = (bytes: Uint8Array) => frameOf({ bytes });
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }).map((text) => `SL1:${text}`),
    fc.uint8Array({ maxLength: 900, size: 'max' }).map(wrapped),
    ...frames.map(damagedText),
    ...frames.map((frame) => damagedBytes(readFrame(frame)!.bytes).map(wrapped)),
  );
  return fc.asyncProperty(texts, async (text) => {
    const record = readFrame(text);
    if (record && frameOf(record) !== text) return false;
    if (frames.includes(text)) return record !== null;
    const { step } = await phone.take(text, now);
    return ['damaged', 'unknownKey'].includes(step) && (await phone.keeper.load()) === before;
  });
}
