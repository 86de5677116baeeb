import { body, matchedData, query, validationResult } from 'express-validator';

import { optional, shape, uuid } from '../../common/rules.js';
import Refusal from '../utils/Refusal.js';

const toChain = (select, name, rule) =>
    select(name)
        .custom((value) => {
            const { problem } = rule(value);
            if (problem) throw problem;
            return true;
        })
        .bail()
        .customSanitizer((value) => rule(value).value);

const validateWith =
    (select) =>
    (fields, { partial = false } = {}) => {
        const chains = Object.entries(fields).map(([name, rule]) =>
            toChain(select, name, rule).optional(partial)
        );
        return async (req, _res, next) => {
            for (const chain of chains) await chain.run(req);
            const problems = validationResult(req).formatWith(({ msg }) => msg);
            if (!problems.isEmpty()) throw Refusal.invalid(problems.mapped());
            req.input = matchedData(req);
            next();
        };
    };

/**
 * Applies `{ field: rule }` to the body and adds the cleaned values to `req.input`. Fields with no
 * rule are dropped; with `{ partial: true }`, so are those that the body leaves out.
 */
export const validateBody = validateWith(body);

/** For a `PATCH` of some of `fields`, which may say in `expected` what they held before. */
export const validateEdit = (fields) =>
    validateBody(
        { ...fields, expected: optional(shape(fields, { partial: true })) },
        { partial: true }
    );

export const validateQuery = validateWith(query);

/** These parts of the path must be UUIDs: anything else names nothing. */
export const validateIds =
    (...names) =>
    (req, _res, next) => {
        for (const name of names) {
            const { value, problem } = uuid(req.params[name]);
            if (problem) throw Refusal.notFound();
            req.params[name] = value;
        }
        next();
    };
