import { startCluster } from "./cluster"

export default async function setup(project) {
  const cluster = await startCluster()
  project.provide("clusterUrl", cluster.url)
  return cluster.remove
}
