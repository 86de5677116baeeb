/** Settles as `promise` does, or rejects after `ms`. */
export const withTimeLimit = (promise, ms) =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`No answer within ${ms} ms`)), ms);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
