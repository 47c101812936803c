import { firstProfile } from "@campfern/common/schemas/account";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";

import CheckField from "../../components/form/CheckField";
import ChoiceField from "../../components/form/ChoiceField";
import FormError from "../../components/form/FormError";
import TextField from "../../components/form/TextField";
import Button from "../../components/ui/Button";
import ModalSheet from "../../components/ui/ModalSheet";
import PagedList from "../../components/ui/PagedList";
import Text from "../../components/ui/Text";
import AndroidLayer from "../../components/ui/TopLayer.js";
import { DialogProvider, useDialogs } from "../../context/DialogContext";
import useSchemaForm from "../../hooks/useSchemaForm";

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

describe("dialogs", () => {
  const question = { title: "Discard it?", confirmLabel: "Discard" };

  test("on iOS a question opens over a sheet, and answering leaves the sheet open", async () => {
    const answered = jest.fn();
    function Editor() {
      const { confirm } = useDialogs();
      return (
        <ModalSheet visible title="Editor" onClose={() => void confirm(question).then(answered)} />
      );
    }
    await render(<Editor />, { wrapper: DialogProvider });

    await press("button", "Close");
    const overlays = screen.container.queryAll(({ type }) => type === "RNSFullWindowOverlay");
    expect(overlays).toHaveLength(2);

    await press("button", "Discard");
    expect(answered).toHaveBeenCalledWith(true);
    expect(screen.getByText("Editor")).toBeOnTheScreen();
  });

  test("a question that is cancelled or overtaken counts as a no", async () => {
    const { result } = await renderHook(useDialogs, { wrapper: DialogProvider });
    const answers = [];
    await act(
      () => void answers.push(result.current.confirm(question), result.current.confirm(question)),
    );
    await press("button", "Cancel");
    expect(await Promise.all(answers)).toEqual([false, false]);
  });

  test("Android's back button closes a layer", async () => {
    const onClose = jest.fn();
    await render(
      <AndroidLayer onClose={onClose}>
        <Text>Inside</Text>
      </AndroidLayer>,
    );
    await fireEvent(screen.root, "requestClose");
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe("forms", () => {
  const options = ["Water", "Shop"].map((label) => ({ value: label.toLowerCase(), label }));

  function Form({ onSubmit }) {
    const form = useSchemaForm(firstProfile.loose(), {
      defaultValues: { displayName: "", acceptTerms: false, wishes: ["water"] },
      onSubmit,
    });
    return (
      <>
        <TextField form={form} name="displayName" label="Name" />
        <ChoiceField form={form} name="wishes" label="Wishes" options={options} multiple />
        <CheckField form={form} name="acceptTerms" label="I accept" />
        <FormError form={form} />
        <Button label="Send" onPress={() => void form.submit()} />
      </>
    );
  }

  async function fillAndSend(onSubmit) {
    await render(<Form onSubmit={onSubmit} />);
    await fireEvent.changeText(screen.getByLabelText("Name"), "  Zoë  Ann ");
    for (const name of ["Water", "Shop", "I accept"]) await press("checkbox", name);
    await press("button", "Send");
  }

  test("the schema's objections show in words, and nothing is sent", async () => {
    const onSubmit = jest.fn();
    await render(<Form onSubmit={onSubmit} />);
    await press("button", "Send");
    expect(await screen.findByText("Use 2 to 30 characters")).toBeOnTheScreen();
    expect(screen.getByText("Accept the terms to continue")).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test("tidied values are sent once, however often Send is pressed", async () => {
    const onSubmit = jest.fn(() => new Promise(() => {}));
    await fillAndSend(onSubmit);
    await press("button", "Send");
    expect(onSubmit.mock.calls).toEqual([
      [{ displayName: "Zoë Ann", acceptTerms: true, wishes: ["shop"] }],
    ]);
  });

  test.each([
    [{ fields: { displayName: "validation.nameTaken" } }, /already has this name/],
    [{ code: "invalid", fields: { notInTheForm: "validation.invalid" } }, /Check what you entered/],
    [{ code: "offline" }, /No connection/],
  ])("the failure %j is shown, and what was typed stays", async (failure, message) => {
    await fillAndSend(() => Promise.reject(failure));
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue(/Zoë/);
  });
});

describe("a paged list", () => {
  const page = (...ids) => ({ items: ids.map((id) => ({ id })) });

  const listOf = (query) => (
    <PagedList query={query} renderItem={({ item }) => <Text>Site {item.id}</Text>} />
  );

  async function reachEnd(state) {
    const query = {
      data: { pages: [page("a", "b"), page("b", "c")] },
      hasNextPage: true,
      fetchNextPage: jest.fn(),
      ...state,
    };
    await render(listOf(query));
    await fireEvent(screen.getByText("Site a"), "endReached");
    return query;
  }

  test("shows an item once though two pages hold it, and loads more at its end", async () => {
    const query = await reachEnd();
    expect(screen.getAllByText(/^Site/)).toHaveLength(3);
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  test("goes on asking, through a refresh and a page with nothing new, until it has grown", async () => {
    const query = await reachEnd({ isFetching: true });
    const arrive = (...pages) =>
      screen.rerender(listOf({ ...query, isFetching: false, data: { pages } }));
    await arrive(page("a", "b", "c"));
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
    await arrive(page("a", "b", "c"), page("c"));
    expect(query.fetchNextPage).toHaveBeenCalledTimes(2);
    await arrive(page("a", "b", "c"), page("c"), page("d"));
    expect(query.fetchNextPage).toHaveBeenCalledTimes(2);
  });

  test("keeps its items when a page fails, and tries again only when asked", async () => {
    const query = await reachEnd({
      isError: true,
      isFetchNextPageError: true,
      error: { code: "timeout" },
    });
    expect(query.fetchNextPage).not.toHaveBeenCalled();
    await press("button", "Try again");
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });
});
