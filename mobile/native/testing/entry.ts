// What a bundle's settings and Babel can spoil, in an app small enough to bundle in a test.
import { marked } from 'marked';
import { serverUrl } from '@/lib/utils/serverUrl';

Object.assign(globalThis, { serverUrl, htmlOf: marked.parseInline });
