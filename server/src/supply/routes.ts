import { serviceParams } from '@electricity-bill/domain/core/fields';
import { pageOf, pageQuery } from '@electricity-bill/domain/core/lists';
import {
  areaReply,
  finishedInterruption,
  generalNotice,
  interruptionParams,
  interruptionReply,
  interruptionSummary,
  interruptionUpdate,
  interruptionWithArea,
  restoration,
} from '@electricity-bill/domain/supply/records';
import {
  pastInterruption,
  supplyDetail,
} from '@electricity-bill/domain/supply/schemas';
import type { Routes } from '../infra/area';
import { importRoute } from '../infra/imports';
import { sendGeneralNotice } from './broadcast';
import { cancelInterruption, restoreInterruption } from './finish';
import { listPastInterruptions } from './history';
import { importPastInterruptions } from './importPast';
import { getInterruption, listShownInterruptions } from './lookUp';
import { publishInterruption } from './publish';
import { readSupply } from './status';

/** Holds the longest list of services, also when it is indented. */
const MAX_AREA_BYTES = 8 * 1024 * 1024;

export const customerRoutes: Routes = (api, context) => {
  api.get(
    '/services/:n/supply',
    {
      schema: {
        summary: "Read a service's supply status, with every update",
        params: serviceParams,
        response: { 200: supplyDetail },
      },
    },
    ({ session, params }) => readSupply(context, session.userId, params.n),
  );

  api.get(
    '/services/:n/interruptions',
    {
      schema: {
        summary: "List a service's interruptions of the last twelve months",
        params: serviceParams,
        querystring: pageQuery,
        response: { 200: pageOf(pastInterruption) },
      },
    },
    ({ session, params, query }) =>
      listPastInterruptions(context, session.userId, params.n, query),
  );
};

export const backofficeRoutes: Routes = (api, context) => {
  const params = interruptionParams;
  const response = { 200: interruptionReply };

  api.get(
    '/interruptions',
    {
      schema: {
        summary: 'List the interruptions that customers see now',
        querystring: pageQuery,
        response: { 200: pageOf(interruptionSummary) },
      },
    },
    request => listShownInterruptions(context, request.query),
  );

  api.get(
    '/interruptions/:id',
    {
      schema: {
        summary: 'Read an interruption, with its area',
        params,
        response: { 200: interruptionWithArea },
      },
    },
    request => getInterruption(context, request.params.id),
  );

  api.put(
    '/interruptions/:id',
    {
      bodyLimit: MAX_AREA_BYTES,
      schema: {
        summary: 'Publish or update a fault or a scheduled cut',
        params,
        body: interruptionUpdate,
        response,
      },
    },
    request => publishInterruption(context, request.params.id, request.body),
  );

  api.post(
    '/interruptions/:id/restoration',
    {
      bodyLimit: MAX_AREA_BYTES,
      schema: {
        summary: 'Restore an interruption, wholly or in part',
        params,
        body: restoration.nullish(),
        response,
      },
    },
    request =>
      restoreInterruption(context, request.params.id, request.body ?? {}),
  );

  api.post(
    '/interruptions/:id/cancellation',
    {
      schema: {
        summary: 'Cancel a cut, or withdraw a fault',
        params,
        response,
      },
    },
    request => cancelInterruption(context, request.params.id),
  );

  importRoute(
    api,
    '/interruptions',
    'Import finished interruptions, notifying nobody',
    finishedInterruption,
    (records, reject) => importPastInterruptions(context, records, reject),
  );

  api.put(
    '/notices/:id',
    {
      bodyLimit: MAX_AREA_BYTES,
      schema: {
        summary: 'Send a general notice to an area, or to everyone',
        params,
        body: generalNotice,
        response: { 200: areaReply },
      },
    },
    request => sendGeneralNotice(context, request.params.id, request.body),
  );
};
