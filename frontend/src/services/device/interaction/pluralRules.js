// Hermes has no Intl.PluralRules, and Arabic has six plural forms.
import 'intl-pluralrules';
