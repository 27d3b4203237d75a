import { SECOND } from '@adult-dating-chat/rules/time';
import { create, isCancel } from 'axios';

import { serverAddress } from '../device/serverAddress';
import { useConnection } from '../stores/connection';
import { expireSession, useSession } from '../stores/session';
import { AppError } from '../utils/errors';

export const http = create({ timeout: 15 * SECOND });

const currentBearer = () => {
  const { token } = useSession.getState();
  return token && `Bearer ${token}`;
};

http.interceptors.request.use((request) => {
  request.baseURL = serverAddress();
  request.headers.Authorization ??= currentBearer();
  return request;
});

function noteAnswer(response) {
  useConnection.setState({ unreachable: false });
  return response;
}

function explainFailure(failure) {
  if (failure instanceof AppError || isCancel(failure)) throw failure;
  const { status = null, data } = failure.response ?? {};
  const refusal = data?.error;
  // A proxy's own error page is no answer from our server either.
  const unreachable = !refusal?.code && (status === null || status >= 500);
  useConnection.setState({ unreachable });
  // A late 401 for an earlier token must not end the session that replaced it.
  const sentBearer = failure.config?.headers.Authorization;
  if (status === 401 && sentBearer && sentBearer === currentBearer()) expireSession();
  throw new AppError(unreachable ? 'unreachable' : (refusal?.code ?? 'unknown'), {
    status,
    field: refusal?.field,
    retryable: unreachable || status === 429 || status >= 500,
  });
}

http.interceptors.response.use(noteAnswer, explainFailure);
