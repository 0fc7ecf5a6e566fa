import { vi } from "vitest";

// Firebase Auth captures fetch on import, so the stub must be in place before a test file loads.
vi.stubGlobal("fetch", vi.fn());
