/** A value of `data-tone`, for which global.css sets `--tone` and `--tone-soft`. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';
