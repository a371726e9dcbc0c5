// The build gives face-api this in place of `@tensorflow/tfjs`, of which it needs only the core.
import '@tensorflow/tfjs-core/dist/public/chained_ops/register_all_chained_ops';

export * from '@tensorflow/tfjs-core';
