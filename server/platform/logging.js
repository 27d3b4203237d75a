// Paths, bodies and database messages can hold members' data, so none is logged.

const framesOf = ({ stack = '' }) => stack.split('\n').filter((line) => /^\s+at /.test(line));

const isOurBug = (error) => error.code === undefined && !(error instanceof SyntaxError);

export const loggerOptions = (level) => ({
  level,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: (error) => ({
      type: error.name,
      code: error.code,
      constraint: error.constraint,
      message: isOurBug(error) ? error.message : undefined,
      stack: framesOf(error).join('\n'),
    }),
  },
});
