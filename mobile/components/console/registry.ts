import { EDITOR_RESOURCES, type EditorResource } from '@companion/core/api/editing';
import type { Resource } from './resource';
import { courses } from './resources/courses';
import { offers } from './resources/offers';
import { posts } from './resources/posts';
import { statistics } from './resources/statistics';
import { surveys } from './resources/surveys';

export const RESOURCES: { [Name in EditorResource]: Resource<Name> } = {
  posts,
  courses,
  surveys,
  offers,
  statistics,
};

export function isResourceName(name: string): name is EditorResource {
  return EDITOR_RESOURCES.some((known) => known === name);
}
