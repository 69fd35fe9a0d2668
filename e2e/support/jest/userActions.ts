import {
  act,
  isHiddenFromAccessibility,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';

type TestElement = Parameters<typeof within>[0];
type Name = string | RegExp;

const CONTROL_ROLES = /^(button|checkbox|link|menuitem|radio|switch|tab)$/;

/** Each action waits for its target. While a sheet or dialog is open, only that can be reached. */
export interface UserActions {
  /** Finds the one enabled control whose label or text matches `name`. */
  findControl(name: Name): Promise<TestElement>;
  press(name: Name): Promise<void>;
  longPress(name: Name): Promise<void>;
  /** Replaces the content of the text field labelled `label`. */
  enterText(label: Name, text: string): Promise<void>;
  openCase(listedCase: { reference: string }): Promise<void>;
  pullToRefresh(): Promise<void>;
}

function hasHostType(element: TestElement, type: string): boolean {
  return element.type === type;
}

function findHostElements(parent: TestElement, type: string): TestElement[] {
  return parent.findAll(element => hasHostType(element, type));
}

export function createUserActions(root: TestElement): UserActions {
  const user = userEvent.setup();

  function getTopLayer(): TestElement {
    return findHostElements(root, 'Modal').at(-1) ?? root;
  }

  function findElement(
    description: string,
    queryAll: (layer: TestElement) => TestElement[],
  ): Promise<TestElement> {
    return waitFor(
      () => {
        const elements = queryAll(getTopLayer());
        if (elements.length !== 1) {
          throw new Error(
            `Expected 1 ${description}, found ${elements.length}`,
          );
        }
        return elements[0]!;
      },
      {
        onTimeout(error) {
          const visibleTexts = within(getTopLayer())
            .queryAllByText(/\w/)
            .map(element => element.children.join(''));
          error.message += `\nVisible text: ${visibleTexts.join(' | ')}`;
          return error;
        },
      },
    );
  }

  function findControl(name: Name): Promise<TestElement> {
    return findElement(`enabled control named ${name}`, layer =>
      within(layer).queryAllByRole(CONTROL_ROLES, { name, disabled: false }),
    );
  }

  async function press(name: Name): Promise<void> {
    await user.press(await findControl(name));
  }

  return {
    findControl,
    press,
    longPress: async name => user.longPress(await findControl(name)),
    async enterText(label, text) {
      const field = await findElement(`text field labelled ${label}`, layer =>
        within(layer)
          .queryAllByLabelText(label)
          .filter(element => hasHostType(element, 'TextInput')),
      );
      await user.paste(field, text);
    },
    openCase: ({ reference }) => press(new RegExp(reference)),
    async pullToRefresh() {
      const scrollView = await findElement(
        'scroll view with a refresh control',
        layer =>
          findHostElements(layer, 'RCTScrollView').filter(
            element =>
              element.props.refreshControl &&
              !isHiddenFromAccessibility(element),
          ),
      );
      act(() => {
        scrollView.props.refreshControl.props.onRefresh();
      });
    },
  };
}
