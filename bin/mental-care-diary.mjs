#!/usr/bin/env node
import { serve } from './serve.mjs';

serve().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
