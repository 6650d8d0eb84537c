import { promisify } from 'node:util';
import { invalid, ProblemError, refuse, type Problem } from '@docketwell/domain';
import multer, { MulterError } from 'multer';
import type { FileStore, IncomingFile } from '../services/fileStore';
import type { Input } from './route';

export interface Upload extends IncomingFile {
  name: string;
}

export interface UploadLimit {
  maxBytes: number;
  tooLarge: Problem;
}

const MALFORMED = invalid('file', 'Send one file, in a multipart field named "file".');
const FIELD_LIMITS = { fields: 10, fieldSize: 4096, fieldNestingDepth: 0 };
const ROOM_FOR_FIELDS = 64 * 1024;

function limitProblem({ code, field = 'file' }: MulterError, tooLarge: Problem): Problem {
  if (code === 'LIMIT_FIELD_VALUE') return invalid(field, 'This text is too long.');
  return code === 'LIMIT_FILE_SIZE' ? tooLarge : MALFORMED;
}

/** Streams the request's one file to disk, hands it to `use`, and deletes it afterwards unless `use` kept it. */
export async function withUpload<Result>(
  files: FileStore,
  { req, res }: Input,
  { maxBytes, tooLarge }: UploadLimit,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (Number(req.get('Content-Length')) > maxBytes + ROOM_FOR_FIELDS) refuse(tooLarge);

  let received: Upload | undefined;
  const parse = multer({
    defParamCharset: 'utf8',
    limits: { ...FIELD_LIMITS, files: 1, fileSize: maxBytes },
    storage: {
      _handleFile(_req, { stream, originalname }, done) {
        files.receive(stream).then((file) => {
          received = { ...file, name: originalname };
          done(null, file);
        }, done);
      },
      _removeFile(_req, file, done) {
        files.discard(file).then(() => done(null), done);
      },
    },
  }).single('file');

  try {
    await promisify(parse)(req, res).catch((cause: Error) => {
      if ('syscall' in cause) throw cause;
      throw new ProblemError(cause instanceof MulterError ? limitProblem(cause, tooLarge) : MALFORMED, { cause });
    });
    return await use(received ?? refuse(MALFORMED));
  } finally {
    if (received) await files.discard(received);
  }
}
