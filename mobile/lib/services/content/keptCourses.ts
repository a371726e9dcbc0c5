// A course can be larger than the whole query cache may be, so opened ones have their own room.
import type { Course } from '@companion/core/api/training';
import { replaceEqualDeep, skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { storedCourseText, storedKeptCourses, type CourseText } from '@/lib/stores/keptCourses';
import { keyed } from '@/lib/stores/storage/declare';
import type { Vault } from '@/lib/stores/storage/vault';
import { takingTurns } from '@/lib/utils/takingTurns';
import { requireSession } from '../account/session';
import { queryClient } from '../queryClient';
import { holdItems } from './heldItems';

export const MAX_KEPT_COURSES = 20;

export const keptCourses = holdItems(storedKeptCourses);

const turns = takingTurns();

/** One at a time, or a text that is written but not yet listed would be taken for a leftover. */
function inTurn(task: (vault: Vault) => Promise<void>): Promise<void> {
  const { vault, signal } = requireSession();
  return turns.take('courses', async () => (signal.aborted ? undefined : task(vault)));
}

export function courseTextQuery(textKey: string | undefined): UseQueryOptions<CourseText | null> {
  return {
    queryKey: ['courseText', textKey],
    queryFn: textKey
      ? () => requireSession().vault.read(keyed(storedCourseText, textKey))
      : skipToken,
    staleTime: 'static',
  };
}

async function dropLeftovers(vault: Vault): Promise<void> {
  const kept = await queryClient.ensureQueryData(keptCourses.query);
  for (const key of await vault.keysOf(storedCourseText)) {
    if (kept.every(({ textKey }) => textKey !== key)) {
      await vault.remove(keyed(storedCourseText, key));
    }
  }
}

export const dropUnusedTexts = (): Promise<void> => inTurn(dropLeftovers);

/** Gives the text's key. One that has not changed is not written again. */
async function storeText(vault: Vault, { id, lessons, questions }: Course): Promise<string> {
  const text = { lessons, questions };
  const kept = await queryClient.ensureQueryData(keptCourses.query);
  const earlierKey = kept.find((course) => course.id === id)?.textKey;
  if (earlierKey) {
    const earlier = await queryClient.ensureQueryData(courseTextQuery(earlierKey));
    if (replaceEqualDeep(earlier, text) === earlier) return earlierKey;
  }
  const textKey = randomUUID();
  await vault.write(keyed(storedCourseText, textKey), text);
  queryClient.setQueryData(courseTextQuery(textKey).queryKey, text);
  return textKey;
}

/** `latest` gives the course once its text is written, since progress may come meanwhile. */
export function keepCourse(course: Course, latest: () => Course | undefined): Promise<void> {
  return inTurn(async (vault) => {
    const textKey = await storeText(vault, course);
    await keptCourses.change((kept) => {
      const others = kept.filter(({ id }) => id !== course.id);
      const current = latest();
      if (!current) return others;
      const { lessons, questions, ...outline } = current;
      return [{ ...outline, textKey, keptAt: Date.now() }, ...others].slice(0, MAX_KEPT_COURSES);
    });
    await dropLeftovers(vault);
  });
}
