import { configureStore } from "@reduxjs/toolkit";

import { getTypeTags, localApi } from "./localApi";

const readMachineName = jest.fn<Promise<string>, [string]>();

const { endpoints, util } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getMachineName: build.query<string, string>({
      queryFn: async (id) => ({ data: await readMachineName(id) }),
      providesTags: getTypeTags(["machine"]),
    }),
  }),
});

function createQueryStore() {
  const { dispatch, getState } = configureStore({
    reducer: { [localApi.reducerPath]: localApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware().concat(localApi.middleware),
  });
  return {
    startQuery: (id: string) => dispatch(endpoints.getMachineName.initiate(id)),
    invalidateMachines: () =>
      dispatch(util.invalidateTags(getTypeTags(["machine"]))),
    async waitForResult(id: string) {
      await dispatch(util.getRunningQueryThunk("getMachineName", id));
      return endpoints.getMachineName.select(id)(getState()).data;
    },
  };
}

it("repeats an invalidated query while another one is still running", async () => {
  const { startQuery, invalidateMachines, waitForResult } = createQueryStore();
  let name = "Mill";
  readMachineName.mockImplementation(async (id) =>
    id === "slow" ? new Promise<string>(() => {}) : name,
  );
  await startQuery("mill");
  void startQuery("slow");

  name = "Lathe";
  invalidateMachines();

  expect(await waitForResult("mill")).toBe("Lathe");
});

it("repeats a query that was invalidated during its first run", async () => {
  const { startQuery, invalidateMachines, waitForResult } = createQueryStore();
  readMachineName
    .mockResolvedValue("Lathe")
    .mockImplementationOnce(async () => {
      invalidateMachines();
      return "Mill";
    });

  await startQuery("mill");

  expect(await waitForResult("mill")).toBe("Lathe");
});
