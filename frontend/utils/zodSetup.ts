import { z } from "zod"

// Zod would compile its checks with eval, which the content policy forbids.
z.config({ jitless: true })
