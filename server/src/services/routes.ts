import { serviceParams } from '@electricity-bill/domain/core/fields';
import { pageOf, pageQuery } from '@electricity-bill/domain/core/lists';
import { zoneSpansAround } from '@electricity-bill/domain/core/zoneSpans';
import {
  callCentre,
  companyRecord,
  linkChanges,
  linkedService,
  linkRequest,
  serviceRecord,
  zoneSpan,
} from '@electricity-bill/domain/services/schemas';
import * as z from 'zod';
import type { Routes } from '../infra/area';
import { importRoute } from '../infra/imports';
import { readCursor, toPage } from '../infra/pages';
import { getLinkedService, listLinkedServices } from './home';
import { importCompanies, importServices } from './imports';
import { linkService, renameService, unlinkService } from './links';
import { companies } from './tables';

const skipped = z.int().min(0);

export const publicRoutes: Routes = (api, { db }) => {
  api.get(
    '/v1/call-centres',
    {
      schema: {
        summary: 'List the numbers to call, for those who cannot sign in',
        response: { 200: pageOf(callCentre) },
      },
    },
    async () => ({
      items: await db
        .select({ name: companies.name, callCentre: companies.callCentre })
        .from(companies)
        .orderBy(companies.name),
    }),
  );
};

export const customerRoutes: Routes = (api, context) => {
  api.get(
    '/time-zones',
    {
      schema: {
        summary:
          "List the zones' offsets, for phones whose own rules are out of date",
        response: { 200: pageOf(zoneSpan) },
      },
    },
    async () => ({ items: zoneSpansAround(context.now()) }),
  );

  api.get(
    '/services',
    {
      schema: {
        summary: 'List the linked services, with all that Home shows',
        querystring: pageQuery,
        response: { 200: pageOf(linkedService) },
      },
    },
    async ({ session, query: { limit, cursor } }) => {
      const skip = readCursor(cursor, skipped) ?? 0;
      const linked = await listLinkedServices(context, session.userId);
      return toPage(
        linked.slice(skip),
        limit,
        () => skip + limit,
        service => service,
      );
    },
  );

  api.post(
    '/services',
    {
      schema: {
        summary: 'Link a service',
        body: linkRequest,
        response: { 200: linkedService },
      },
    },
    async ({ session, body }) => {
      await linkService(context, session.userId, body);
      return getLinkedService(context, session.userId, body.serviceNumber);
    },
  );

  api.patch(
    '/services/:n',
    {
      schema: {
        summary: 'Rename a service',
        params: serviceParams,
        body: linkChanges,
        response: { 200: linkedService },
      },
    },
    async ({ session, params, body }) => {
      await renameService(context, session.userId, params.n, body.alias);
      return getLinkedService(context, session.userId, params.n);
    },
  );

  api.delete(
    '/services/:n',
    { schema: { summary: 'Remove a service', params: serviceParams } },
    async ({ session, params }, reply) => {
      await unlinkService(context, session.userId, params.n);
      return reply.code(204).send();
    },
  );
};

export const backofficeRoutes: Routes = (api, context) => {
  importRoute(api, '/companies', 'Import companies', companyRecord, records =>
    importCompanies(context, records),
  );
  importRoute(
    api,
    '/services',
    'Import services',
    serviceRecord,
    (records, reject) => importServices(context, records, reject),
  );
};
