import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryServer } from "@/dev/in-memory-server";
import { TEST_SIGN_IN_CODE } from "@/dev/testLogins";
import { createFakeServices } from "@/testing/createFakeServices";
import { createFmea } from "@/testing/fmeaActions";
import { renderApp } from "@/testing/renderApp";
import {
  renderSharedSite,
  SHARED_SITE_MEMBER_IDS,
  SHARED_SITE_USERS,
} from "@/testing/renderSharedSite";
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  spyOnBackButton,
} from "@/testing/screenActions";

const USER = { email: "dana@harbour.test", name: "Dana Okafor" };

function renderSignIn(siteNames: string[] = ["Harbour works"]) {
  const services = createFakeServices();
  const server = createInMemoryServer(services);
  services.httpAdapter = server.httpAdapter;
  server.addUser({ ...USER, password: "gearbox torque" });
  for (const name of siteNames) server.addSite(USER.email, { name });
  renderApp(services);
  return services;
}

async function signInByCode(email: string, code = TEST_SIGN_IN_CODE) {
  await fillField("Work e-mail", email);
  await pressButton("Send me a code");
  await fillField("6-digit code", code);
}

const findHomeTab = () => screen.findByRole("tab", { name: "Home" });

describe("signing in", () => {
  it("opens the only site after a pasted code, whatever the e-mail's case and spaces", async () => {
    renderSignIn();

    await signInByCode(" Dana@Harbour.test ", "123 456");

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it("returns from the code to the e-mail with Android's back button", async () => {
    const pressBackButton = spyOnBackButton();
    renderSignIn();
    await fillField("Work e-mail", USER.email);
    await pressButton("Send me a code");
    await screen.findByLabelText("6-digit code");

    await pressBackButton();

    expect(screen.getByLabelText("Work e-mail")).toHaveDisplayValue(USER.email);
  });

  it("shows a wrong code beside its field", async () => {
    renderSignIn();

    await signInByCode(USER.email, "000000");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "That code is wrong or has expired.",
    );
  });

  it("keeps the e-mail after a wrong password", async () => {
    renderSignIn();
    await pressTab("Password");
    await fillField("Work e-mail", USER.email);
    await fillField("Your password", "not the password");

    await pressButton("Sign in");

    await screen.findByText("The e-mail or the password is wrong.");
    expect(screen.getByDisplayValue(USER.email)).toBeOnTheScreen();
  });

  it("lets an account with two sites choose one", async () => {
    renderSignIn(["Harbour works", "Valley works"]);
    await signInByCode(USER.email);

    await pressButton(/Valley works/);

    expect(
      await screen.findByRole("button", { name: "Valley works, switch site" }),
    ).toBeOnTheScreen();
  });

  it("asks a new account for its name, then for its first site", async () => {
    renderSignIn();
    await signInByCode("nina@harbour.test");
    await fillField("Your name", "Nina Newcomer");
    await pressButton("Continue");
    await screen.findByText("Create your first site");

    await pressButton("New site");
    await fillField("Site name", "Valley works");
    await pressButton(/^Time zone/);
    await fillField("Search", "germany");
    await pressRadio("Berlin");
    await pressButton("Create site");

    await screen.findByRole("button", { name: /Synced/ });
    await pressTab("Settings");
    expect(await screen.findByText("Berlin")).toBeOnTheScreen();
    expect(screen.getByText("Nina Newcomer")).toBeOnTheScreen();
  });

  it("refuses an invite code of the wrong length", async () => {
    renderSignIn([]);
    await signInByCode(USER.email);
    await pressButton(/^Join with an invite/);

    await fillField("Invite code", "ABC");
    await pressButton("Join site");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "Enter the 8 characters from your invite.",
    );
  });
});

describe("the server address", () => {
  it("is saved once /health answers", async () => {
    renderSignIn();
    await pressButton("Change server");

    await fillField("Server address", "Quality.Harbour.test/");
    await pressButton("Check and save");

    expect(await screen.findByText("quality.harbour.test")).toBeOnTheScreen();
  });

  it("stays in its field when no server answers", async () => {
    renderApp(createFakeServices());
    await pressButton("Change server");

    await fillField("Server address", "quality.harbour.test");
    await pressButton("Check and save");

    await screen.findByText(/The server cannot be reached/);
    expect(screen.getByDisplayValue("quality.harbour.test")).toBeOnTheScreen();
  });

  it("does not block Continue offline while a request is pending", async () => {
    renderApp(createFakeServices({ httpAdapter: () => new Promise(() => {}) }));
    await fillField("Work e-mail", USER.email);
    const sendButton = screen.getByRole("button", { name: "Send me a code" });
    await act(async () => void fireEvent.press(sendButton));

    await pressButton("Continue offline");

    expect(await screen.findByText("Create your first site")).toBeOnTheScreen();
  });
});

describe("the stored session", () => {
  it("opens the cached site after a restart without the server", async () => {
    const { services, setOnline } = await renderSharedSite();
    screen.unmount();
    setOnline(false);

    renderApp(services);

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it("survives a token read error, and syncs on return to the foreground", async () => {
    const { services } = await renderSharedSite();
    screen.unmount();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest
      .spyOn(services.tokenStore, "getToken")
      .mockRejectedValueOnce(new Error("the keychain is locked"));
    renderApp(services);
    await findHomeTab();

    await act(async () => services.connectivity.setInForeground(true));

    expect(
      await screen.findByRole("button", { name: /Synced/ }),
    ).toBeOnTheScreen();
  });

  it("ignores a token that outlived an uninstall", async () => {
    const { tokenStore, httpAdapter } = (await renderSharedSite()).services;
    screen.unmount();

    renderApp(createFakeServices({ tokenStore, httpAdapter }));

    expect(await screen.findByLabelText("Work e-mail")).toBeOnTheScreen();
  });

  it("sends the queue after signing in again", async () => {
    const { server, siteId, token } = await renderSharedSite();
    await act(async () => server.revokeToken(token));
    await createFmea("Gearbox assembly");
    await pressButton("Go back");
    await pressButton("Go back");
    await pressTab("Settings");
    await pressButton(/Olivia Owner/);

    await pressButton(/^Sign in again/);
    await signInByCode(SHARED_SITE_USERS.owner.email);

    await waitFor(() =>
      expect(server.listRecords(siteId)).toMatchObject([
        { data: { title: "Gearbox assembly" } },
      ]),
    );
  });

  it("keeps a removed member's unsent work in the site picker", async () => {
    const { server, siteId, setOnline } = await renderSharedSite({
      role: "editor",
    });
    await act(async () => setOnline(false));
    await createFmea("Gearbox assembly");

    server.removeMember(siteId, SHARED_SITE_MEMBER_IDS.editor);
    await act(async () => setOnline(true));

    expect(
      await screen.findByText("Unsent work from Harbour works"),
    ).toBeOnTheScreen();
  });
});
