import type { Role } from '../../src/auth/models.ts';
import { renderPage } from '../../src/http/page.ts';
import type { SeedUser } from '../seed/types.ts';

const ROLE_LABELS: Record<Role, string> = {
  officer: 'Officer',
  coordinator: 'Coordinator',
  manager: 'Manager',
};

const PICKER_STYLES = `
ul { margin: 20px 0 8px; padding: 0; overflow: hidden; list-style: none; background: var(--surface); border: 1px solid var(--border); border-radius: 14px; }
li + li { border-top: 1px solid var(--border); }
button { width: 100%; border: 0; background: none; color: inherit; font: inherit; cursor: pointer; outline-offset: -2px; }
button:hover, button:active { background: var(--background); }
li button { display: flex; align-items: center; gap: 12px; padding: 10px 14px; text-align: left; }
strong { display: block; font-weight: 600; }
small { color: var(--text-muted); font-size: 13px; }
.avatar { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%; background: var(--primary-soft); color: var(--primary); font-size: 14px; font-weight: 600; }
.cancel { min-height: 44px; color: var(--primary); font-weight: 600; }`;

export function renderAccountPicker(users: SeedUser[]): string {
  return renderPage({
    title: 'Choose an account',
    styles: PICKER_STYLES,
    body: `<p>Test accounts for development</p>
<form>
  <ul>${users.map(renderAccount).join('')}</ul>
  <button class="cancel" name="cancel">Cancel</button>
</form>`,
  });
}

export function renderErrorPage(description: string): string {
  return renderPage({
    title: 'Couldn’t sign in',
    body: `<p>${escapeHtml(description)}</p>`,
  });
}

function renderAccount({ login, displayName, role }: SeedUser): string {
  const initials = displayName
    .split(' ', 2)
    .map(word => word.charAt(0))
    .join('');
  const roleLabel = role ? ROLE_LABELS[role] : 'No licensing role';
  return `<li><button name="login" value="${escapeHtml(login)}">
  <span class="avatar" aria-hidden="true">${escapeHtml(initials)}</span>
  <span><strong>${escapeHtml(displayName)}</strong> <small>${roleLabel} · ${escapeHtml(login)}</small></span>
</button></li>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
