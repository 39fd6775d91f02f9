import { configure } from 'arktype/config';

// Browsers need no polyfills, but arktype's probe for eval violates the content security policy.
configure({ jitless: true });
