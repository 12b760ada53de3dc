import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Database } from "../database/database";
import type { Account } from "../database/schema";
import { findAccount, unknownAccount } from "./accounts";

declare module "fastify" {
  interface FastifyRequest {
    account: Account | null;
  }
  interface FastifyContextConfig {
    /** A route needs an account unless it says this. */
    isPublic?: boolean;
  }
}

const accountIdSchema = z.uuid();

function needsAccount(request: FastifyRequest): boolean {
  return !request.is404 && !request.routeOptions.config.isPublic;
}

export function accountOf(request: FastifyRequest): Account {
  if (!request.account) throw unknownAccount();
  return request.account;
}

export function addSignIn(app: FastifyInstance, database: Database): void {
  app.decorateRequest("account", null);

  app.addHook("onRequest", async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const { data: id } = accountIdSchema.safeParse(token);
    if (id && needsAccount(request)) request.account = await findAccount(database, id);
  });

  // After the rate limit, so that strangers count towards it, and before any body is read.
  app.addHook("preParsing", async (request) => {
    if (needsAccount(request) && !request.account) throw unknownAccount();
  });
}
