import { z } from 'zod';

// Compiled validators need eval, which the content security policy withholds.
z.config({ jitless: true });

export { z };
