import type { OpenAPIHono, RouteConfig } from "@hono/zod-openapi";
import {
  attachmentIdSchema,
  messageParamsSchema,
  UPLOAD_PATH,
  uploadFieldsSchema,
  uploadResultSchema,
} from "@messenger/contract";
import { z } from "zod";

const bytes = z.string().meta({ format: "binary" });
const body = (type: string, schema: z.ZodType = bytes) => ({ content: { [type]: { schema } } });
const params = z.object({ id: attachmentIdSchema });
const uploadPath = `${UPLOAD_PATH}/{id}`;

const ROUTES: RouteConfig[] = [
  {
    method: "post",
    path: UPLOAD_PATH,
    summary: "Upload a file as a form, or begin a tus upload with the same fields as metadata",
    request: { body: body("multipart/form-data", z.object({ file: bytes, ...uploadFieldsSchema.shape })) },
    responses: {
      201: {
        description: "The attachment. For tus there is no body, and `Location` ends in the attachment's id",
        ...body("application/json", uploadResultSchema),
      },
    },
  },
  {
    method: "head",
    path: uploadPath,
    summary: "tus: where my upload stopped",
    request: { params },
    responses: { 200: { description: "See `Upload-Offset`" } },
  },
  {
    method: "patch",
    path: uploadPath,
    summary: "tus: continue my upload",
    request: { params, body: body("application/offset+octet-stream") },
    responses: { 204: { description: "Stored up to `Upload-Offset`" }, 409: { description: "Wrong offset" } },
  },
  {
    method: "delete",
    path: uploadPath,
    summary: "tus: drop my upload, unless a message uses it",
    request: { params },
    responses: { 204: { description: "Dropped" } },
  },
  {
    method: "put",
    path: `${uploadPath}/thumbnail`,
    summary: "Give an unfinished video or encrypted upload its thumbnail",
    request: { params, body: body("application/octet-stream") },
    responses: { 204: { description: "Stored" } },
  },
  ...["file", "thumbnail"].map((part): RouteConfig => ({
    method: "get",
    path: `/chats/{chatId}/messages/{seq}/${part}`,
    summary: `Download a message's ${part}`,
    request: { params: messageParamsSchema },
    responses: { 200: { description: "All of it" }, 206: { description: "The requested range" } },
  })),
];

export function documentAttachments(app: OpenAPIHono): void {
  for (const route of ROUTES) {
    app.openAPIRegistry.registerPath({ ...route, tags: ["attachments"], security: [{ session: [] }] });
  }
}
