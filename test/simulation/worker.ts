import { live } from './life';

process.on('message', async ({ seed, life }: { seed: number; life: number }) => {
  process.send?.(await live(seed, life));
});
