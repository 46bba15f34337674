import swagger from "@fastify/swagger"
import * as contract from "@wishlist/contract"
import fastify, { type FastifySchema } from "fastify"
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod"
import { z } from "zod"
import manifest from "../../package.json"
import { keyHeaderSchema, statusesOf, type Route } from "../src/interface/route"
import { ROUTES } from "../src/interface/routes"

const MEDIA_TYPES = {
  image: "image/*",
  form: "application/x-www-form-urlencoded",
}
const BYTES = z.string().meta({ format: "binary" })

// The contract's objects become the document's named components. Module loaders differ in their order.
for (const name of Object.keys(contract).sort()) {
  const schema = contract[name as keyof typeof contract]
  if (schema instanceof z.ZodObject) {
    z.globalRegistry.add(schema, {
      id: name
        .replace(/Schema$/, "")
        .replace(/^./, (first) => first.toUpperCase()),
    })
  }
}

/** A query's fields become parameters, which cannot refer to a component. */
function inline(schema: z.ZodType): z.ZodType {
  return z.object((schema as z.ZodObject).shape)
}

function describe(route: Route): FastifySchema {
  const reply = route.produces ? BYTES : (route.reply ?? z.undefined())
  const body = route.consumes === "image" ? BYTES : route.body
  return {
    summary: route.summary,
    security: route.isOpen ? [] : undefined,
    consumes: route.consumes && [MEDIA_TYPES[route.consumes]],
    produces: route.produces && [route.produces],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: inline(route.query) }),
    ...(route.takesKey && { headers: keyHeaderSchema }),
    ...(body && { body }),
    response: {
      ...Object.fromEntries(statusesOf(route).map((status) => [status, reply])),
      "4xx": contract.errorSchema,
    },
  }
}

/** Written to docs/openapi.json by `npm run generate`. */
export async function openApiDocument(): Promise<object> {
  const app = fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Group Gift Wishlist", version: manifest.version },
      components: {
        securitySchemes: { token: { type: "http", scheme: "bearer" } },
      },
      security: [{ token: [] }],
    },
  })
  for (const route of ROUTES) {
    app.route({
      method: route.method,
      url: route.url,
      schema: describe(route),
      handler: () => null,
    })
  }
  await app.ready()
  return app.swagger()
}

/** The table of routes in docs/api.md. */
export function routeTable(): string {
  const rows = ROUTES.map(
    ({ method, url, summary, isOpen }) =>
      `| \`${method} ${url}\` | ${summary}${isOpen ? " (no token needed)" : ""} |`
  )
  return ["| Route | What it does |", "| --- | --- |", ...rows].join("\n")
}
