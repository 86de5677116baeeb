import winston from 'winston';

const { combine, printf, timestamp } = winston.format;

export const log = winston.createLogger({
    format: combine(
        timestamp(),
        printf((entry) => `${entry.timestamp} ${entry.level} ${entry.message}`)
    ),
    transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
});
