import { array, lazy, number, object, string } from 'yup';
import { MOVE_TYPES } from '../../domain/coach/coachAnswer';

const scoreSchema = number().integer().min(0).max(100).defined();

const coachAnswerSchema = object({
  answer: string().matches(/\S/).required(),
  moveType: string().oneOf(MOVE_TYPES).required(),
  funnelNote: string().min(1).defined().nullable(),
}).required();

export const coachResponseSchema = lazy(response =>
  response?.refused === true ? object() : coachAnswerSchema,
);

export const buildProfileResponseSchema = photoCount =>
  object({
    bioScore: scoreSchema.nullable(),
    photoScores: array(scoreSchema).length(photoCount).required(),
    fixes: array(
      object({
        text: string().required(),
        photoIndex: number()
          .integer()
          .min(0)
          .lessThan(photoCount)
          .defined()
          .nullable(),
      }).required(),
    ).required(),
    suggestedBio: string().defined().nullable(),
  }).required();
