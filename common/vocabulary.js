export const ROLES = ['member', 'editor'];
export const LANGUAGES = ['system', 'ar', 'en'];
export const MESSAGE_TYPES = ['text', 'image', 'video', 'voice', 'file', 'poll'];
export const REACTIONS = ['👍', '❤️', '😂', '😮', '😢', '🙏'];
export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'personal_data', 'other'];
export const REPEATS = ['none', 'weekly'];
export const GATHERING_STATUSES = ['upcoming', 'past', 'cancelled'];
export const DEVICE_PLATFORMS = ['ios', 'android', 'web'];
