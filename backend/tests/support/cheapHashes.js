// Lowers argon2's cost in this process, where tests make and check hundreds of passwords. It must be
// imported before the server's modules. A spawned server hashes at the real cost.
import { createRequire } from 'node:module';

const argon2 = createRequire(import.meta.url)('@node-rs/argon2');
const { hash } = argon2;

// A hash states its own cost, so checking one becomes as cheap.
argon2.hash = (password, options) => hash(password, { ...options, memoryCost: 64, timeCost: 1 });
