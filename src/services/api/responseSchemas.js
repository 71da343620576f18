import { array, boolean, number, object, string } from 'yup';

const scoreSchema = number().integer().min(0).max(100).defined();

export const coachResponseSchema = object({
  answer: string(),
  refused: boolean(),
})
  .required()
  .test(
    'has-outcome',
    'answer or refused is required',
    response => response.refused === true || /\S/.test(response.answer ?? ''),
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
